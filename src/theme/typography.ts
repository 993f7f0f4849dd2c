import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { StyleSheet } from 'react-native';

export const MONO_FONT = 'JetBrainsMono';
export const FONT_ASSETS = { [MONO_FONT]: JetBrainsMono_500Medium };

export const textStyles = StyleSheet.create({
  heading: { fontSize: 20, fontWeight: '700' },
  header: { fontSize: 17, fontWeight: '600' },
  title: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  control: { fontSize: 13, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18 },
  band: { fontSize: 13, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
  caption: { fontSize: 10, fontWeight: '600', letterSpacing: 0.6, textTransform: 'uppercase' },
  // Ligatures would merge characters of patch names such as "->" and "==".
  monoDisplay: { fontFamily: MONO_FONT, fontVariant: ['no-contextual'], fontSize: 40 },
  monoValue: { fontFamily: MONO_FONT, fontVariant: ['no-contextual'], fontSize: 16 },
  mono: { fontFamily: MONO_FONT, fontVariant: ['no-contextual'], fontSize: 14 },
  monoDetail: { fontFamily: MONO_FONT, fontVariant: ['no-contextual'], fontSize: 12, lineHeight: 17 },
});

export type TextVariant = keyof typeof textStyles;
