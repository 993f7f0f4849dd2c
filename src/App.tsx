import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext } from './context/services';
import type { Services } from './services/Services';
import { ICON_FONT_ASSETS } from './theme/iconFont';
import { layoutStyles } from './theme/layout';
import { FONT_ASSETS } from './theme/typography';

export function App({ services, overlay }: { services: Services; overlay?: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const isReady = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('../app')} />
        {overlay}
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
