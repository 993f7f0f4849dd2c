export { SendScreen as default } from '@/src/components/sendSets/SendScreen';
