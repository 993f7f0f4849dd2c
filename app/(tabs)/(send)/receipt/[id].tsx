import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/src/components/common/EmptyState';
import { LoadingState } from '@/src/components/common/LoadingState';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { Screen } from '@/src/components/common/Screen';
import { ReceiptScreen } from '@/src/components/receipts/ReceiptScreen';
import { useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';

export default function ReceiptRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const workspace = useWorkspace();
  const recordHash = useWorkspaceState(
    ({ receipts }) => receipts.find((receipt) => receipt.id === id)?.recordHash,
  );
  const receipt = useAsyncValue(recordHash, () => workspace.loadReceipt(id));

  if (receipt.status === 'ready') {
    return receipt.value ? (
      <ReceiptScreen receipt={receipt.value} />
    ) : (
      <MissingScreen
        subject="receipt"
        action={{ label: 'Open receipts', onPress: () => router.dismissTo('/receipts') }}
      />
    );
  }
  return (
    <Screen title="Receipt">
      {receipt.status === 'loading' ? (
        <LoadingState label="Loading the receipt…" />
      ) : (
        <EmptyState
          icon="error"
          title="This receipt could not be read"
          message="Its details are not available in storage."
          actions={[{ label: 'Try again', onPress: receipt.retry }]}
        />
      )}
    </Screen>
  );
}
