import { DarkTheme, type NativeStackNavigationOptions, type Theme } from 'expo-router';
import { Platform } from 'react-native';
import { colors } from './colors';
import { radii } from './layout';
import { textStyles } from './typography';

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.screen,
    card: colors.bar,
    text: colors.text,
    border: colors.border,
  },
};

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  // In a browser each screen draws its header itself, aligned with the content column.
  headerShown: Platform.OS !== 'web',
  title: '',
  headerStyle: { backgroundColor: colors.bar },
  headerTintColor: colors.accent,
  headerTitleStyle: { ...textStyles.header, color: colors.text },
  headerBackButtonDisplayMode: 'minimal',
  // From iOS 26, a swipe anywhere goes back by default, which competes with sliders and drag handles.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colors.screen },
};

/** Android's bottom sheet cannot refuse a swipe, so the layouts that can hold unsaved input fill the screen. */
export function isFullScreenSheet(layout: string | undefined): boolean {
  return Platform.OS === 'android' && (layout === 'input' || layout === 'list');
}

export function getSheetOptions(params: { layout?: string } = {}): NativeStackNavigationOptions {
  const options = { headerShown: false, contentStyle: { backgroundColor: colors.bar } };
  if (isFullScreenSheet(params.layout))
    return { ...options, presentation: 'modal', animation: 'slide_from_bottom' };
  return {
    ...options,
    presentation: 'formSheet',
    sheetGrabberVisible: true,
    sheetAllowedDetents: params.layout === 'list' ? [1] : [0.6],
    sheetCornerRadius: Platform.OS === 'android' ? radii.sheet : undefined,
  };
}
