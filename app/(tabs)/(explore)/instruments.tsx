export { InstrumentsScreen as default } from '@/src/components/explore/InstrumentsScreen';
