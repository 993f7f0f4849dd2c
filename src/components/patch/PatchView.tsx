import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAddVoiceToBank } from '@/src/components/bankBuilder/useAddVoiceToBank';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { ValueStrip, type StripValue } from '@/src/components/common/ValueStrip';
import { getEntryHref } from '@/src/components/entry/getEntryHref';
import type { MenuItem } from '@/src/components/overlays/openMenu';
import { useWorkspace } from '@/src/context/workspace';
import { useIsWideScreen } from '@/src/hooks/useIsWideScreen';
import { announceMessage } from '@/src/services/announce';
import { playHaptic } from '@/src/services/haptics';
import { readFmVoice, type FmVoice } from '@/src/sysex/fm/fmVoice';
import type { InspectedPatch, Inspection } from '@/src/sysex/inspection/inspection';
import { hasDx7iiData, listDumpMessages } from '@/src/sysex/patches/patchContext';
import { formatCount, formatInteger } from '@/src/sysex/quantities';
import { layoutStyles, spacing } from '@/src/theme/layout';
import { getVoiceFamily } from '@/src/workspace/banks/searchVoices';
import type { Entry } from '@/src/workspace/entities';
import { AlgorithmCard } from './AlgorithmCard';
import { EnvelopesCard } from './EnvelopesCard';
import { PatchFactsCard } from './PatchFactsCard';
import { formatPatchTitle } from './patchLabels';
import { SameSoundCard } from './SameSoundCard';
import { getUnavailableReason } from './unavailableReasons';
import { usePatchActions } from './usePatchActions';

function listStripValues(patch: InspectedPatch, voice: FmVoice | null): StripValue[] {
  if (voice) {
    return [
      { label: 'Algorithm', value: String(voice.algorithmNumber) },
      { label: 'Feedback', value: String(voice.feedback) },
      { label: 'Transpose', value: voice.transposeNote },
      { label: 'LFO', value: voice.lfoWave },
    ];
  }
  const dataLength = patch.location.segments.reduce(
    (total, { messageIndex, length }) => total + (messageIndex < 0 ? 0 : length),
    0,
  );
  return [
    { label: 'Model', value: patch.model },
    { label: 'Slot', value: patch.slot === null ? 'None' : patch.slotLabel },
    { label: 'Data bytes', value: formatInteger(dataLength) },
  ];
}

interface PatchViewProps {
  entry: Entry;
  inspection: Inspection;
  patchIndex: number;
}

export function PatchView({ entry, inspection, patchIndex }: PatchViewProps): ReactElement {
  const workspace = useWorkspace();
  const actions = usePatchActions();
  const addVoiceToBank = useAddVoiceToBank();
  const isWideScreen = useIsWideScreen();
  const { patches } = inspection;
  const patch = patches[patchIndex];
  const voice = readFmVoice(inspection, patchIndex);
  const isFavourite = entry.favouritePatchIndexes.includes(patchIndex);
  const tryProblem = getUnavailableReason(patch, 'canConvertToEditBuffer');
  const warning = listDumpMessages(inspection, patch).find(({ warnings }) => warnings.length > 0)
    ?.warnings[0];
  const family = getVoiceFamily(entry, patchIndex);

  function showPatch(index: number): void {
    playHaptic('selection');
    announceMessage(formatPatchTitle(patches[index].slotLabel, patches[index].name));
    router.setParams({ index });
  }

  function toggleFavourite(): void {
    playHaptic('selection');
    void workspace.setPatchFavourite(entry.id, patchIndex, !isFavourite);
  }

  const getAvailability = (capability: 'canExtract' | 'canRename'): Partial<MenuItem> => ({
    disabled: !patch.capabilities[capability],
    detail: getUnavailableReason(patch, capability),
  });
  const menuItems: MenuItem[] = [
    {
      ...getAvailability('canExtract'),
      label: `Extract ${patch.noun}`,
      icon: 'extract',
      onPress: () => actions.extractPatch(entry, patchIndex),
    },
    {
      ...getAvailability('canRename'),
      label: `Rename ${patch.noun}`,
      icon: 'edit',
      onPress: () => actions.renamePatch(entry, patchIndex),
    },
    {
      ...getAvailability('canExtract'),
      label: 'Share as .syx',
      icon: 'share',
      onPress: () => actions.exportPatch(entry, patchIndex),
    },
  ];
  if (family !== null) {
    menuItems.push({
      label: 'Add to bank builder',
      icon: 'bank',
      onPress: () => addVoiceToBank({ entry, patchIndex }, family),
    });
  }
  const columnStyle = [layoutStyles.stack, isWideScreen && layoutStyles.grow];
  const columnsStyle = isWideScreen ? styles.columns : layoutStyles.stack;

  return (
    <Screen
      wide
      title={formatPatchTitle(patch.slotLabel, patch.name)}
      rightActions={[
        {
          label: isFavourite ? 'Remove from favourites' : 'Add to favourites',
          icon: isFavourite ? 'starFilled' : 'star',
          onPress: toggleFavourite,
        },
        { label: 'More', icon: 'more', menuItems },
      ]}
      footer={
        <>
          <IconButton
            filled
            icon="chevronLeft"
            label="Previous patch"
            disabled={patchIndex === 0}
            onPress={() => showPatch(patchIndex - 1)}
          />
          <Button
            grow
            variant="primary"
            label="Try on instrument…"
            disabled={tryProblem !== undefined}
            onPress={() => router.push({ pathname: '/review', params: { entryId: entry.id, patchIndex } })}
          />
          <IconButton
            filled
            icon="chevronRight"
            label="Next patch"
            disabled={patchIndex === patches.length - 1}
            onPress={() => showPatch(patchIndex + 1)}
          />
        </>
      }
    >
      <ValueStrip values={listStripValues(patch, voice)} />
      {warning && <Banner kind="warning" message={warning.text} />}
      {tryProblem !== undefined && <Banner kind="info" message={tryProblem} />}
      <Card>
        <Row
          icon="file"
          title={entry.name}
          detail={`${formatInteger(patchIndex + 1)} of ${formatCount(patches.length, entry.summary.patchNoun)} in this entry`}
          onPress={() => router.push(getEntryHref(entry.id))}
        />
      </Card>
      <View style={columnsStyle}>
        <View style={columnStyle}>
          {voice?.algorithm && <AlgorithmCard algorithm={voice.algorithm} />}
          {voice ? (
            <EnvelopesCard operators={voice.operators} />
          ) : (
            <PatchFactsCard inspection={inspection} patch={patch} />
          )}
        </View>
        <View style={columnStyle}>
          {patch.capabilities.canCompare && (
            <SameSoundCard
              entry={entry}
              patchIndex={patchIndex}
              hasDx7iiData={hasDx7iiData(inspection, patch)}
            />
          )}
          {voice ? (
            <PatchFactsCard inspection={inspection} patch={patch} />
          ) : (
            <Card>
              {menuItems.map((item) => (
                <Row key={item.label} title={item.label} chevron={false} {...item} />
              ))}
            </Card>
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.gap },
});
