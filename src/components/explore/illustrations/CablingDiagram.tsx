import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/src/components/common/Icon';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { FigureText } from './FigureText';
import { SynthDrawing } from './SynthDrawing';

function Cable({ direction }: { direction: 'right' | 'left' }): ReactElement {
  const isRight = direction === 'right';
  const tone = isRight ? 'accent' : 'secondary';
  const line = <View style={[styles.line, { backgroundColor: colors[tone] }]} />;
  return (
    <View>
      <View style={styles.portLabels}>
        <FigureText tone={tone}>{isRight ? 'Out' : 'In'}</FigureText>
        <FigureText tone={tone}>{isRight ? 'In' : 'Out'}</FigureText>
      </View>
      <View style={styles.cable}>
        {line}
        <Icon name={isRight ? 'chevronRight' : 'chevronLeft'} tone={tone} size={18} />
        {line}
      </View>
    </View>
  );
}

export function CablingDiagram(): ReactElement {
  return (
    <View style={styles.diagram}>
      <View style={styles.devices}>
        <View style={styles.instrument}>
          <SynthDrawing whiteKeyCount={10} displayLines={['SYNTH']} />
        </View>
        <View style={styles.cables}>
          <Cable direction="right" />
          <Cable direction="left" />
        </View>
        <View style={styles.midiInterface}>
          <View style={[styles.socket, { borderColor: colors.accent }]} />
          <View style={styles.socket} />
        </View>
      </View>
      <View style={styles.deviceLabels}>
        <FigureText>Instrument</FigureText>
        <FigureText>MIDI interface</FigureText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { gap: spacing.small },
  devices: { flexDirection: 'row' },
  instrument: { flex: 1 },
  cables: { flex: 1, justifyContent: 'space-evenly', paddingBottom: spacing.gap },
  portLabels: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.small },
  cable: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2 },
  midiInterface: {
    width: 52,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  socket: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.secondary,
    backgroundColor: colors.screen,
  },
  deviceLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});
