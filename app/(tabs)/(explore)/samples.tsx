export { SamplesScreen as default } from '@/src/components/explore/SamplesScreen';
