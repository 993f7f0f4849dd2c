import { AppState } from 'react-native';
import type { AppLifecycle } from '@/src/midi/AppLifecycle';

export const appLifecycle: AppLifecycle = {
  isBackground: () => AppState.currentState === 'background',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'background'));
    return () => subscription.remove();
  },
};
