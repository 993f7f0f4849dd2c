import type { FontSource } from 'expo-font';

/** SF Symbols are part of iOS. */
export const ICON_FONT_ASSETS: Record<string, FontSource> = {};
