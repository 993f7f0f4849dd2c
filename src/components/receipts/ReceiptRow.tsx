import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { formatDateTime } from '@/src/components/common/dates';
import { Row } from '@/src/components/common/Row';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { layoutStyles } from '@/src/theme/layout';
import type { ReceiptSummary } from '@/src/transfer/types';
import { describeSentCount, OUTCOME_LABELS } from './receiptLabels';

export function ReceiptRow({ receipt }: { receipt: ReceiptSummary }): ReactElement {
  return (
    <Row
      title={receipt.title}
      detail={`${formatDateTime(receipt.startedAt)} · ${receipt.destinationNames.join(', ')}`}
      onPress={() => router.push({ pathname: '/receipt/[id]', params: { id: receipt.id } })}
    >
      <View style={layoutStyles.wrapRow}>
        <StatusLabel {...OUTCOME_LABELS[receipt.outcome]} />
        <AppText variant="detail">{describeSentCount(receipt)}</AppText>
      </View>
    </Row>
  );
}
