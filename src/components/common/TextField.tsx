import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors } from '@/src/theme/colors';
import { radii, sizes, spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';
import { AppText } from './AppText';
import { StatusLabel } from './StatusLabel';

export const INPUT_APPEARANCE = {
  placeholderTextColor: colors.secondary,
  selectionColor: colors.accent,
  keyboardAppearance: 'dark',
} as const satisfies TextInputProps;

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  mono?: boolean;
}

export function TextField({ label, error, mono, style, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="detail">{label}</AppText>
      <TextInput
        {...INPUT_APPEARANCE}
        aria-label={label}
        {...inputProps}
        style={[styles.input, mono && textStyles.monoValue, inputProps.multiline && styles.multiline, style]}
      />
      {error ? (
        <View role="alert">
          <StatusLabel tone="error" label={error} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: spacing.gap,
    borderRadius: radii.control,
    backgroundColor: colors.control,
    color: colors.text,
    fontSize: textStyles.title.fontSize,
  },
  multiline: { minHeight: 110, maxHeight: 220, textAlignVertical: 'top' },
});
