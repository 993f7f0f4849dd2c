export { ReceiptListScreen as default } from '@/src/components/receipts/ReceiptListScreen';
