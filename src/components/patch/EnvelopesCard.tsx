import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import type { Point } from '@/src/sysex/fm/algorithmLayout';
import { describeOperator, type FmOperator } from '@/src/sysex/fm/fmVoice';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';
import type { Polyline } from './drawing';
import { Figure, type FigureContent } from './Figure';

const PLOT_HEIGHT = 42;
/** Keeps a stroke on the edge of a plot inside the canvas. */
const PLOT_INSET = 1;
const LABEL_GAP = 3;
const LARGE_FONT_SCALE = 1.2;

function createEnvelopePolylines(operator: FmOperator, origin: Point, width: number): Polyline[] {
  const { envelope, isCarrier } = operator;
  const toCanvasPoint = ({ x, y }: Point): Point => ({
    x: origin.x + PLOT_INSET + x * (width - 2 * PLOT_INSET),
    y: origin.y + PLOT_INSET + (1 - y) * (PLOT_HEIGHT - 2 * PLOT_INSET),
  });
  const area = [{ x: 0, y: 0 }, ...envelope, { x: 1, y: 0 }];
  return [
    {
      points: area.map(toCanvasPoint),
      color: isCarrier ? colors.accentSurface : colors.control,
      style: 'fill',
    },
    {
      points: envelope.map(toCanvasPoint),
      color: isCarrier ? colors.accent : colors.secondary,
      style: 'stroke',
    },
  ];
}

function createEnvelopesContent(operators: FmOperator[], width: number, fontScale: number): FigureContent {
  const columnCount = fontScale > LARGE_FONT_SCALE ? 2 : operators.length / 2;
  const cellWidth = (width - (columnCount - 1) * spacing.gap) / columnCount;
  const rowPitch = PLOT_HEIGHT + LABEL_GAP + 2 * textStyles.monoDetail.lineHeight * fontScale + spacing.gap;
  const origins = operators.map((_, index) => ({
    x: (index % columnCount) * (cellWidth + spacing.gap),
    y: Math.floor(index / columnCount) * rowPitch,
  }));
  return {
    drawing: {
      width,
      height: (operators.length / columnCount) * rowPitch - spacing.gap,
      polylines: operators.flatMap((operator, index) =>
        createEnvelopePolylines(operator, origins[index], cellWidth),
      ),
      boxes: [],
    },
    labels: operators.map(({ number, frequency, outputLevel }, index) => (
      <View
        key={number}
        style={[
          styles.label,
          { left: origins[index].x, top: origins[index].y + PLOT_HEIGHT + LABEL_GAP, width: cellWidth },
        ]}
      >
        <AppText variant="monoDetail" tone="text" numberOfLines={1}>
          OP{number} {frequency}
        </AppText>
        <AppText variant="monoDetail" numberOfLines={1}>
          Level {outputLevel}
        </AppText>
      </View>
    )),
  };
}

export function EnvelopesCard({ operators }: { operators: FmOperator[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card padded title="Operator envelopes">
      <Figure
        description={operators.map(describeOperator).join('\n')}
        createContent={(width) => createEnvelopesContent(operators, width, fontScale)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
