import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import type { ReactNode } from 'react';
import { App } from './App';
import { getWorkspace } from './context/workspace';
import type { Services } from './services/Services';
import { colors } from './theme/colors';

/** Starts the app on services. overlay is drawn above every screen. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  void preventAutoHideAsync();
  void setBackgroundColorAsync(colors.screen);
  // Reading storage overlaps with loading the fonts.
  void getWorkspace(services).open();
  registerRootComponent(() => <App services={services} overlay={overlay} />);
}
