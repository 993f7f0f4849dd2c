import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { CardBand, CardSegment } from '@/src/components/common/Card';
import { Chip } from '@/src/components/common/Chip';
import { Screen } from '@/src/components/common/Screen';
import { ScreenList } from '@/src/components/common/ScreenList';
import { ValueStrip } from '@/src/components/common/ValueStrip';
import { useDeleteEntries } from '@/src/components/library/useDeleteEntries';
import { useTagEntries } from '@/src/components/library/useTagEntries';
import { resetImportSession } from '@/src/context/importSession';
import { formatCount, formatInteger } from '@/src/sysex/quantities';
import { layoutStyles } from '@/src/theme/layout';
import { groupImportItems, type ImportGroups, type ImportItem } from '@/src/workspace/importing/importReport';
import { ImportItemRow } from './ImportItemRow';
import { useImportFiles } from './useImportFiles';

const GROUPS = [
  { name: 'imported', label: 'Imported', tone: 'success' },
  { name: 'reframed', label: 'Reframed', tone: 'text' },
  { name: 'flagged', label: 'Flagged', tone: 'warning' },
  { name: 'identical', label: 'Identical', tone: 'text' },
  { name: 'skipped', label: 'Skipped', tone: 'error' },
] as const;

export function ImportResult({ items }: { items: readonly ImportItem[] }): ReactElement {
  const [groupName, setGroupName] = useState<keyof ImportGroups>('all');
  const groups = groupImportItems(items);
  const entryIds = groups.imported.map(({ entry }) => entry.id);
  const importFiles = useImportFiles();
  const tagEntries = useTagEntries();
  const deleteEntries = useDeleteEntries();
  const visibleItems: ImportItem[] = groups[groupName];
  const filters = GROUPS.filter(
    ({ name }) => name !== 'imported' && groups[name].length > 0 && groups[name].length < items.length,
  );

  const header = (
    <>
      {entryIds.length === 0 ? (
        <Banner kind="error" title="Nothing was imported" message="Your library has not changed." />
      ) : (
        <>
          <Banner
            kind="success"
            message={`${formatCount(entryIds.length, 'entry')} added to your library.`}
            actions={[
              { label: 'Tag all', onPress: () => tagEntries(entryIds) },
              { label: 'Undo import', onPress: () => deleteEntries(entryIds, resetImportSession) },
            ]}
          />
          <ValueStrip
            values={GROUPS.map(({ name, label, tone }) => ({
              label,
              value: formatInteger(groups[name].length),
              tone: groups[name].length > 0 ? tone : 'secondary',
            }))}
          />
        </>
      )}
      {filters.length > 0 && (
        <View style={layoutStyles.wrapRow}>
          {filters.map(({ name, label }) => (
            <Chip
              key={name}
              role="checkbox"
              label={label}
              selected={name === groupName}
              onPress={() => setGroupName(name === groupName ? 'all' : name)}
            />
          ))}
        </View>
      )}
    </>
  );

  return (
    <Screen
      title="Import result"
      scroll={false}
      rightActions={[{ label: 'Import more files', icon: 'add', onPress: importFiles }]}
      footer={
        entryIds.length === 0 ? (
          <Button grow variant="primary" label="Choose other files" onPress={importFiles} />
        ) : (
          <Button grow variant="primary" label="Done" onPress={() => router.dismissTo('/')} />
        )
      }
    >
      <ScreenList
        header={header}
        data={visibleItems}
        renderItem={({ item, index }) => (
          <>
            {index === 0 && <CardBand title="Files" accessory={formatInteger(visibleItems.length)} />}
            <CardSegment isLast={index === visibleItems.length - 1}>
              <ImportItemRow item={item} />
            </CardSegment>
          </>
        )}
      />
    </Screen>
  );
}
