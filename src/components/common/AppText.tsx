import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, type Tone } from '@/src/theme/colors';
import { textStyles, type TextVariant } from '@/src/theme/typography';

const SECONDARY_VARIANTS: readonly TextVariant[] = ['detail', 'monoDetail', 'caption'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function AppText({ variant = 'body', tone, style, ...textProps }: AppTextProps): ReactElement {
  const defaultTone = SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'text';
  return <Text {...textProps} style={[textStyles[variant], toneStyles[tone ?? defaultTone], style]} />;
}

// In a browser these become classes. An inline colour would be compiled again for every text.
const toneStyles = StyleSheet.create({
  text: { color: colors.text },
  secondary: { color: colors.secondary },
  disabled: { color: colors.disabled },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  success: { color: colors.success },
  warning: { color: colors.warning },
  error: { color: colors.error },
});
