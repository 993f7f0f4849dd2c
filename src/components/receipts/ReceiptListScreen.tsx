import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { CardSegment } from '@/src/components/common/Card';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { ScreenList } from '@/src/components/common/ScreenList';
import { useWorkspaceState } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';
import { MAX_RECEIPT_COUNT } from '@/src/transfer/types';
import { ReceiptRow } from './ReceiptRow';

export function ReceiptListScreen(): ReactElement {
  const receipts = useWorkspaceState((state) => state.receipts);
  if (receipts.length === 0) {
    return (
      <Screen title="Receipts">
        <EmptyState
          icon="receipt"
          title="No transfers yet"
          message="Each transfer leaves a receipt here: what was sent, where to, and how it ended."
          actions={[{ label: 'Choose something to send', onPress: () => router.navigate('/') }]}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Receipts" scroll={false}>
      <ScreenList
        header={
          <AppText variant="detail">
            {formatCount(receipts.length, 'receipt')} · the latest {MAX_RECEIPT_COUNT} are kept
          </AppText>
        }
        data={receipts}
        keyExtractor={(receipt) => receipt.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === receipts.length - 1}>
            <ReceiptRow receipt={item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
