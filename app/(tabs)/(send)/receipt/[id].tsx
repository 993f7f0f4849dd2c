import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StoredReceiptScreen } from '@/src/components/receipts/StoredReceiptScreen';

export default function ReceiptRoute(): ReactElement {
  return <StoredReceiptScreen receiptId={useLocalSearchParams<{ id: string }>().id} />;
}
