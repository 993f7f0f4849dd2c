import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { FigureText } from './FigureText';

const FIELDS = [
  { bytes: 'F0', label: 'Start', isFraming: true },
  { bytes: '43', label: 'Maker' },
  { bytes: '00 09', label: 'Format' },
  { bytes: '… 63 …', label: 'Sounds' },
  { bytes: 'F7', label: 'End', isFraming: true },
];

/** The fields of a DX7 bank message. */
export function MessageAnatomy(): ReactElement {
  return (
    <View style={styles.message}>
      {FIELDS.map(({ bytes, label, isFraming }) => (
        <View key={label} style={styles.field}>
          <View style={[styles.bytes, isFraming && styles.framingBytes]}>
            <FigureText variant="mono" tone={isFraming ? 'onAccent' : 'text'}>
              {bytes}
            </FigureText>
          </View>
          <FigureText>{label}</FigureText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.tight },
  field: { flexGrow: 1, alignItems: 'center', gap: spacing.small },
  bytes: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.gap,
    borderRadius: radii.badge,
    backgroundColor: colors.control,
  },
  framingBytes: { backgroundColor: colors.accent },
});
