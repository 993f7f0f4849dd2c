import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

const MONO_FONT = 'JetBrainsMono';
export const FONT_ASSETS = { [MONO_FONT]: JetBrainsMono_500Medium };

const MONO_STYLE: TextStyle = {
  fontFamily: MONO_FONT,
  // The bundled font has one weight, so nested text must not inherit another.
  fontWeight: 'normal',
  // Ligatures merge characters of patch names such as "->". On phones React Native logs this value as an error.
  fontVariant: Platform.OS === 'web' ? ['no-contextual'] : undefined,
};

export const textStyles = StyleSheet.create({
  heading: { fontSize: 20, fontWeight: '700' },
  header: { fontSize: 17, fontWeight: '600' },
  title: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  control: { fontSize: 13, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18 },
  band: { fontSize: 13, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
  caption: { fontSize: 10, fontWeight: '600', letterSpacing: 0.6, textTransform: 'uppercase' },
  monoDisplay: { ...MONO_STYLE, fontSize: 40 },
  monoValue: { ...MONO_STYLE, fontSize: 16 },
  mono: { ...MONO_STYLE, fontSize: 14 },
  monoDetail: { ...MONO_STYLE, fontSize: 12, lineHeight: 17 },
});

export type TextVariant = keyof typeof textStyles;
