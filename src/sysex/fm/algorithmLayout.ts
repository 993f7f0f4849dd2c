import type { FmAlgorithm } from './algorithms';

export interface Point {
  x: number;
  y: number;
}

interface OperatorBox {
  operator: number;
  isCarrier: boolean;
  left: number;
  top: number;
  width: number;
  height: number;
}

interface AlgorithmLayout {
  height: number;
  /** Indexed by operator number minus 1. */
  boxes: OperatorBox[];
  /** The modulations, the output bus and the feedback loop. */
  polylines: Point[][];
}

const BOX_HEIGHT = 26;
const MAX_BOX_WIDTH = 36;
const MAX_COLUMN_PITCH = 80;
const MIN_ROW_PITCH = 36;
/** The least distance from the first row to the last, so that one and two rows give the same height. */
const MIN_ROW_SPAN = 52;
const LOOP_CLEARANCE = 9;
const BUS_CLEARANCE = 12;
const VERTICAL_PADDING = 2;

/** Assigns each operator a row (0 for a carrier) and a column that is centred on the operators it joins. */
function computeGridPositions({ carriers, modulations }: FmAlgorithm): { column: number; row: number }[] {
  const positions: { column: number; row: number }[] = [];
  const listTargets = (operator: number): number[] =>
    modulations.filter(({ source }) => source === operator).map(({ target }) => target);
  const computeMidpoint = (columns: number[]): number => (Math.min(...columns) + Math.max(...columns)) / 2;
  let nextColumn = 0;

  function positionSubtree(operator: number, row: number): number {
    const childColumns = modulations
      .filter(({ source, target }) => target === operator && listTargets(source).length === 1)
      .map(({ source }) => positionSubtree(source, row + 1));
    const column = childColumns.length > 0 ? computeMidpoint(childColumns) : nextColumn++;
    positions[operator - 1] = { column, row };
    return column;
  }

  for (const carrier of carriers) positionSubtree(carrier, 0);
  // In every algorithm, a modulator with several targets is their only modulator and has none itself.
  for (const { source } of modulations) {
    const targets = listTargets(source).map((target) => positions[target - 1]);
    positions[source - 1] ??= {
      column: computeMidpoint(targets.map(({ column }) => column)),
      row: targets[0].row + 1,
    };
  }
  return positions;
}

/** Centres the diagram in an area of the given width, with carriers at the bottom. */
export function computeAlgorithmLayout(algorithm: FmAlgorithm, width: number): AlgorithmLayout {
  const positions = computeGridPositions(algorithm);
  const lastColumn = Math.max(...positions.map(({ column }) => column));
  const lastRow = Math.max(...positions.map(({ row }) => row));
  const columnPitch = Math.min(MAX_COLUMN_PITCH, width / (lastColumn + 1.5));
  const boxWidth = Math.min(MAX_BOX_WIDTH, columnPitch * 0.68);
  const rowSpan = Math.max(MIN_ROW_SPAN, lastRow * MIN_ROW_PITCH);
  const rowPitch = rowSpan / Math.max(1, lastRow);
  const firstTop = VERTICAL_PADDING + LOOP_CLEARANCE + (rowSpan - lastRow * rowPitch) / 2;

  const boxes = positions.map(({ column, row }, index) => ({
    operator: index + 1,
    isCarrier: row === 0,
    left: width / 2 + (column - lastColumn / 2) * columnPitch - boxWidth / 2,
    top: firstTop + (lastRow - row) * rowPitch,
    width: boxWidth,
    height: BOX_HEIGHT,
  }));
  const getInput = (operator: number): Point => ({
    x: boxes[operator - 1].left + boxWidth / 2,
    y: boxes[operator - 1].top,
  });
  const getOutput = (operator: number): Point => ({
    x: getInput(operator).x,
    y: getInput(operator).y + BOX_HEIGHT,
  });

  const outputs = algorithm.carriers.map(getOutput);
  const busPoints = outputs.map(({ x, y }) => ({ x, y: y + BUS_CLEARANCE }));
  const loopSource = boxes[algorithm.feedback.source - 1];
  const loopStart = { x: loopSource.left + boxWidth, y: loopSource.top + BOX_HEIGHT / 2 };
  const loopEnd = getInput(algorithm.feedback.target);
  const loopRight = loopStart.x + Math.min(LOOP_CLEARANCE, (columnPitch - boxWidth) / 2);
  const loopTop = loopEnd.y - LOOP_CLEARANCE;
  return {
    height: 2 * VERTICAL_PADDING + LOOP_CLEARANCE + rowSpan + BOX_HEIGHT + BUS_CLEARANCE,
    boxes,
    polylines: [
      ...algorithm.modulations.map(({ source, target }) => [getOutput(source), getInput(target)]),
      ...outputs.map((output, index) => [output, busPoints[index]]),
      busPoints,
      [
        loopStart,
        { x: loopRight, y: loopStart.y },
        { x: loopRight, y: loopTop },
        { x: loopEnd.x, y: loopTop },
        loopEnd,
      ],
    ],
  };
}
