import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Banner } from '@/src/components/common/Banner';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import type { ImportOutcome } from '@/src/context/importSession';
import { useImportFiles } from './useImportFiles';
import { usePasteSheet } from './usePasteSheet';

const OUTCOME_BANNERS = {
  cancelled: { kind: 'info', message: 'Import cancelled. Nothing was added.' },
  failed: { kind: 'error', message: 'The import failed, and nothing was added. Try again with fewer files.' },
} as const;

const DROP_HINT = Platform.OS === 'web' ? ' You can also drop files or folders on this window.' : '';

export function ImportStart({ lastOutcome }: { lastOutcome: ImportOutcome | null }): ReactElement {
  const importFiles = useImportFiles();
  const openPasteSheet = usePasteSheet();
  return (
    <Screen title="Import">
      {lastOutcome && <Banner {...OUTCOME_BANNERS[lastOutcome]} />}
      <EmptyState
        icon="import"
        title="Add sounds from files"
        message={`Sevenbit reads .syx and .mid files, hex text and zips.${DROP_HINT}`}
        actions={[
          { label: 'Choose files', onPress: importFiles },
          { label: 'Paste hex text', onPress: openPasteSheet },
        ]}
      />
    </Screen>
  );
}
