import type { Point } from '@/src/sysex/fm/algorithmLayout';

export interface Polyline {
  points: Point[];
  color: string;
  style: 'stroke' | 'fill';
}

export interface RoundedBox {
  left: number;
  top: number;
  width: number;
  height: number;
  fillColor: string;
  strokeColor: string;
}

/** Shapes in points. Only SkiaDrawing imports Skia, so that it loads when a drawing is first shown. */
export interface Drawing {
  width: number;
  height: number;
  polylines: Polyline[];
  boxes: RoundedBox[];
}
