export { ReviewScreen as default } from '@/src/components/review/ReviewScreen';
