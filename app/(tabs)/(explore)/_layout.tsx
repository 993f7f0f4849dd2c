export { TabStack as default } from '@/src/components/navigation/TabStack';

export const unstable_settings = { anchor: 'explore' };
