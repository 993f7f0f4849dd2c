import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import { computeAlgorithmLayout } from '@/src/sysex/fm/algorithmLayout';
import { describeAlgorithm, type FmAlgorithm } from '@/src/sysex/fm/algorithms';
import { formatCount } from '@/src/sysex/quantities';
import { colors } from '@/src/theme/colors';
import { Figure, type FigureContent } from './Figure';

function createAlgorithmContent(algorithm: FmAlgorithm, width: number): FigureContent {
  const { height, boxes, polylines } = computeAlgorithmLayout(algorithm, width);
  return {
    drawing: {
      width,
      height,
      polylines: polylines.map((points) => ({ points, color: colors.secondary, style: 'stroke' })),
      boxes: boxes.map((box) => ({
        ...box,
        fillColor: box.isCarrier ? colors.accent : colors.control,
        strokeColor: box.isCarrier ? colors.accent : colors.secondary,
      })),
    },
    labels: boxes.map(({ operator, isCarrier, ...frame }) => (
      <View key={operator} style={[styles.label, frame]}>
        <AppText variant="mono" tone={isCarrier ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.3}>
          {operator}
        </AppText>
      </View>
    )),
  };
}

export function AlgorithmCard({ algorithm }: { algorithm: FmAlgorithm }): ReactElement {
  return (
    <Card
      padded
      title={`Algorithm ${algorithm.number}`}
      accessory={formatCount(algorithm.carriers.length, 'carrier')}
    >
      <Figure
        description={describeAlgorithm(algorithm)}
        createContent={(width) => createAlgorithmContent(algorithm, width)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
