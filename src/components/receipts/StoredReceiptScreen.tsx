import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LoadedContent } from '@/src/components/common/LoadedContent';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { Screen } from '@/src/components/common/Screen';
import { useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { ReceiptScreen, type ReceiptScreenActions } from './ReceiptScreen';

export function StoredReceiptScreen({
  receiptId,
  ...actions
}: ReceiptScreenActions & { receiptId: string }): ReactElement {
  const workspace = useWorkspace();
  const recordHash = useWorkspaceState(
    ({ receipts }) => receipts.find(({ id }) => id === receiptId)?.recordHash,
  );
  const receipt = useAsyncValue(recordHash, () => workspace.loadReceipt(receiptId));

  if (receipt.status === 'ready') {
    return receipt.value ? (
      <ReceiptScreen receipt={receipt.value} {...actions} />
    ) : (
      <MissingScreen
        subject="receipt"
        action={{ label: 'Open receipts', onPress: () => router.dismissTo('/receipts') }}
      />
    );
  }
  return (
    <Screen title="Receipt" leftAction={actions.leftAction} scroll={false}>
      <LoadedContent subject="receipt" content={receipt} />
    </Screen>
  );
}
