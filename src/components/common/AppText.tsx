import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, type Tone } from '@/src/theme/colors';
import { textStyles, type TextVariant } from '@/src/theme/typography';

const SECONDARY_VARIANTS: readonly TextVariant[] = ['detail', 'monoDetail', 'caption'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function AppText({ variant = 'body', tone, style, ...textProps }: AppTextProps): ReactElement {
  const color = colors[tone ?? (SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'text')];
  return <Text {...textProps} style={[textStyles[variant], { color }, style]} />;
}
