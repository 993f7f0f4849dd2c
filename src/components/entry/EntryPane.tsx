import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '@/src/components/common/ActionBar';
import { AppText } from '@/src/components/common/AppText';
import { HeaderButtons } from '@/src/components/navigation/HeaderButtons';
import { layoutStyles, spacing } from '@/src/theme/layout';
import type { Entry } from '@/src/workspace/entities';
import { EntryButtons } from './EntryButtons';
import { EntryView } from './EntryView';
import { useEntryActions } from './useEntryActions';
import { useEntryContent } from './useEntryContent';

/** An entry beside the library list, on a wide screen. */
export function EntryPane({ entry }: { entry: Entry }): ReactElement {
  const content = useEntryContent(entry.id);
  const actions = useEntryActions(entry, content);
  return (
    <View role="region" aria-label={entry.name} style={layoutStyles.fill}>
      <View style={styles.titleRow}>
        <AppText variant="heading" role="heading" aria-level={2} numberOfLines={2} style={layoutStyles.grow}>
          {entry.name}
        </AppText>
        <HeaderButtons actions={actions} />
      </View>
      <EntryView entry={entry} content={content} />
      <ActionBar>
        <EntryButtons entryId={entry.id} />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.screen,
    paddingLeft: spacing.screen,
    paddingRight: spacing.small,
  },
});
