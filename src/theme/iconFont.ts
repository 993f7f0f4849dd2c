import type { FontSource } from 'expo-font';
import materialSymbols from 'expo-symbols/androidWeights/regular';

/**
 * Loaded at launch. SymbolView would load it during the first screen's render, and a browser would then load
 * every other font again and lay out all text twice.
 */
export const ICON_FONT_ASSETS: Record<string, FontSource> = { [materialSymbols.name]: materialSymbols.font };
