import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme/colors';
import { sizes } from '@/src/theme/layout';
import { type IntegerFieldProps, Stepper } from './Stepper';

/** A Stepper with a slider for coarse changes. Keyboards and screen readers use the Stepper. */
export function SliderField(props: IntegerFieldProps): ReactElement {
  return (
    <View>
      <Stepper {...props} />
      <View aria-hidden>
        <Slider
          value={props.value}
          minimumValue={props.minimum}
          maximumValue={props.maximum}
          step={props.step ?? 1}
          onValueChange={(value) => props.onChange(Math.round(value))}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.disabled}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
