import { Canvas, Group, Path, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { Point } from '@/src/sysex/fm/algorithmLayout';
import { radii } from '@/src/theme/layout';
import type { Drawing } from './drawing';

const STROKE_WIDTH = 1.5;

function toSvgPath(points: Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(2)} ${y.toFixed(2)}`)
    .join('');
}

export default function SkiaDrawing({ width, height, polylines, boxes }: Drawing): ReactElement {
  return (
    <Canvas style={{ width, height }} colorSpace="srgb">
      {polylines.map(({ points, color, style }, index) => (
        <Path
          key={index}
          path={toSvgPath(points)}
          color={color}
          style={style}
          strokeWidth={STROKE_WIDTH}
          strokeJoin="round"
          strokeCap="round"
        />
      ))}
      {boxes.map((box, index) => {
        const frame = { x: box.left, y: box.top, width: box.width, height: box.height, r: radii.badge };
        return (
          <Group key={index}>
            <RoundedRect {...frame} color={box.fillColor} />
            <RoundedRect {...frame} color={box.strokeColor} style="stroke" strokeWidth={STROKE_WIDTH} />
          </Group>
        );
      })}
    </Canvas>
  );
}
