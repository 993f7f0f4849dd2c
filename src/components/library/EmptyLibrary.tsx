import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { EmptyState } from '@/src/components/common/EmptyState';
import { useImportFiles } from '@/src/components/import/useImportFiles';

export function EmptyLibrary(): ReactElement {
  const importFiles = useImportFiles();
  return (
    <EmptyState
      illustration={
        <AppText aria-hidden variant="monoDisplay" tone="accent" maxFontSizeMultiplier={1.2}>
          F0{' '}
          <AppText variant="monoDisplay" tone="secondary">
            ··
          </AppText>{' '}
          F7
        </AppText>
      }
      title="No sounds yet"
      message="Import a file, capture, or open samples"
      actions={[
        { label: 'Import a file', onPress: importFiles },
        { label: 'Capture from an instrument', onPress: () => router.navigate('/monitor') },
        { label: 'Open samples', onPress: () => router.push('/samples', { withAnchor: true }) },
      ]}
    />
  );
}
