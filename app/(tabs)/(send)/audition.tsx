export { AuditionScreen as default } from '@/src/components/audition/AuditionScreen';
