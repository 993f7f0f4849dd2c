import { DarkTheme, type NativeStackNavigationOptions, type Theme } from 'expo-router';
import { Platform } from 'react-native';
import { colors } from './colors';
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
  contentStyle: { backgroundColor: colors.screen },
};

export function getSheetOptions(params: { layout?: string } = {}): NativeStackNavigationOptions {
  return {
    presentation: 'formSheet',
    headerShown: false,
    sheetGrabberVisible: true,
    sheetAllowedDetents: params.layout === 'list' ? [1] : [0.6],
    contentStyle: { backgroundColor: colors.bar },
  };
}
