import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import type { IconName } from '@/src/theme/icons';
import type { Entry } from '@/src/workspace/entities';
import { hasProblems } from '@/src/workspace/search/libraryFilters';

function describeCause(entry: Entry): { icon: IconName; title: string; message: string } {
  if (hasProblems(entry)) {
    const message =
      'Sevenbit cannot tell what the right bytes are. Look for another copy of the file, or edit the bytes yourself.';
    return { icon: 'warning', title: 'No safe repair', message };
  }
  if (entry.summary.checksum === 'unknown') {
    const message = 'Sevenbit does not know how this format is checked, so it will not guess at a repair.';
    return { icon: 'unknown', title: 'Unknown layout', message };
  }
  return { icon: 'success', title: 'Nothing to repair', message: 'Sevenbit found no fault in this entry.' };
}

export function NoRepairScreen({ entry }: { entry: Entry }): ReactElement {
  return (
    <Screen title="Repair">
      <EmptyState
        {...describeCause(entry)}
        actions={[{ label: 'Edit hex', onPress: () => router.push(`/hex/${entry.id}`) }]}
      />
    </Screen>
  );
}
