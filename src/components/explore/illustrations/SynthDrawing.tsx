import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { FigureText } from './FigureText';

/** The white keys of an octave, from C, that have a black key to their left. */
const KEYS_AFTER_BLACK_KEY = [1, 2, 4, 5, 6];

interface SynthDrawingProps {
  whiteKeyCount: number;
  displayLines: readonly string[];
}

export function SynthDrawing({ whiteKeyCount, displayLines }: SynthDrawingProps): ReactElement {
  return (
    <View style={styles.body}>
      <View style={styles.panel}>
        <View style={styles.knob} />
        <View style={styles.display}>
          {displayLines.map((line) => (
            <FigureText key={line} variant="monoDetail" tone="accent">
              {line}
            </FigureText>
          ))}
        </View>
        <View style={styles.knob} />
      </View>
      <View style={styles.keyboard}>
        {Array.from({ length: whiteKeyCount }, (_, keyIndex) => (
          <View key={keyIndex} style={styles.whiteKey}>
            {KEYS_AFTER_BLACK_KEY.includes(keyIndex % 7) && <View style={styles.blackKey} />}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: spacing.small,
    padding: spacing.small,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  panel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  knob: { width: 12, height: 12, borderWidth: 2, borderRadius: radii.pill, borderColor: colors.secondary },
  display: { padding: spacing.small, borderRadius: radii.badge, backgroundColor: colors.screen },
  keyboard: { height: 46, flexDirection: 'row', gap: 1 },
  whiteKey: { flex: 1, borderBottomLeftRadius: 2, borderBottomRightRadius: 2, backgroundColor: colors.text },
  blackKey: { left: '-35%', width: '62%', height: '60%', backgroundColor: colors.screen },
});
