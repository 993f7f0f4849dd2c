export { CableTestScreen as default } from '@/src/components/cableTest/CableTestScreen';
