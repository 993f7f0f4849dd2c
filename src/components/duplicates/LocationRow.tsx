import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Row } from '@/src/components/common/Row';
import { formatPatchName, formatSlotLabel, getPatchHref } from '@/src/components/patch/patchLabels';
import type { EntryPatch } from '@/src/workspace/search/searchPatches';

export function LocationRow({
  location: { entry, patchIndex, name, slotLabel },
}: {
  location: EntryPatch;
}): ReactElement {
  const directory = entry.path?.split('/').at(-2);
  return (
    <Row
      title={
        <AppText variant="mono">
          <AppText variant="mono" tone="secondary">
            {formatSlotLabel(slotLabel)}
          </AppText>{' '}
          {formatPatchName(name)}
        </AppText>
      }
      detail={directory ? `${entry.name} · ${directory}` : entry.name}
      onPress={() => router.push(getPatchHref(entry.id, patchIndex))}
    />
  );
}
