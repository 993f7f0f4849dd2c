import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '@/src/theme/colors';
import { layoutStyles, radii, sizes } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { StatusLabel } from './StatusLabel';
import { INPUT_APPEARANCE } from './TextField';

export interface IntegerFieldProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  onChange(value: number): void;
}

/** An integer field that can be typed or stepped. onChange receives only values in minimum..maximum. */
export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  onChange,
}: IntegerFieldProps): ReactElement {
  const [invalidText, setInvalidText] = useState<string | null>(null);

  function changeValue(nextValue: number): void {
    setInvalidText(null);
    onChange(Math.min(maximum, Math.max(minimum, nextValue)));
  }

  function changeText(text: string): void {
    const isInteger = /^\d+$/.test(text);
    // Clamping keeps the value from staying at a valid prefix of the text: 250 for "2500".
    if (isInteger) changeValue(Number(text));
    if (!isInteger || Number(text) < minimum || Number(text) > maximum) setInvalidText(text);
  }

  return (
    <View style={styles.stepper}>
      <View style={layoutStyles.grow}>
        <AppText>{label}</AppText>
        {invalidText !== null && <StatusLabel tone="error" label={`Enter ${minimum} to ${maximum}`} />}
      </View>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= minimum}
        onPress={() => changeValue(value - step)}
      />
      <TextInput
        {...INPUT_APPEARANCE}
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        value={invalidText ?? String(value)}
        onChangeText={changeText}
        onBlur={() => setInvalidText(null)}
        style={[textStyles.monoValue, styles.input]}
      />
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= maximum}
        onPress={() => changeValue(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: {
    width: 68,
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
    backgroundColor: colors.control,
    color: colors.text,
    textAlign: 'center',
  },
});
