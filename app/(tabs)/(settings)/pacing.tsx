export { PacingScreen as default } from '@/src/components/pacing/PacingScreen';
