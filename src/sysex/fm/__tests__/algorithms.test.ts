import { computeAlgorithmLayout } from '../algorithmLayout';
import { describeAlgorithm, DX7_ALGORITHMS, FOUR_OPERATOR_ALGORITHMS } from '../algorithms';

const listCarriers = (algorithms) => algorithms.map(({ carriers }) => carriers.join('')).join(' ');

describe('algorithm tables', () => {
  it('derives the documented carriers of the 32 DX7 algorithms', () => {
    expect(listCarriers(DX7_ALGORITHMS)).toBe(
      '13 13 14 14 135 135 13 13 13 14 14 13 13 13 13 1 1 1 145 124 1245 1345 1245 12345 12345 124 124 136 1235 1236 12345 123456',
    );
  });

  it('derives the documented carriers of the 8 four-operator algorithms', () => {
    expect(listCarriers(FOUR_OPERATOR_ALGORITHMS)).toBe('1 1 1 1 13 123 123 1234');
  });

  it('describes every connection in words', () => {
    expect(describeAlgorithm(DX7_ALGORITHMS[5])).toBe(
      'Algorithm 6. Carriers: operators 1, 3, 5. 2 modulates 1. 4 modulates 3. 6 modulates 5. Feedback from 5 to 6.',
    );
    expect(describeAlgorithm(FOUR_OPERATOR_ALGORITHMS[2])).toBe(
      'Algorithm 3. Carrier: operator 1. 2 modulates 1. 3 modulates 2. 4 modulates 1. Feedback on 4.',
    );
  });
});

describe.each([240, 330, 900])('computeAlgorithmLayout at width %d', (width) => {
  const layouts = [...DX7_ALGORITHMS, ...FOUR_OPERATOR_ALGORITHMS].map((algorithm) => ({
    algorithm,
    ...computeAlgorithmLayout(algorithm, width),
  }));
  const listFailures = (hasFailure) =>
    layouts.filter(hasFailure).map(({ algorithm }) => `${algorithm.operatorCount}-op ${algorithm.number}`);
  const listSegments = (polylines) =>
    polylines.flatMap((points) => points.slice(1).map((end, index) => [points[index], end]));

  it('keeps every operator and line inside the area', () => {
    const listCorners = (box) => [
      { x: box.left, y: box.top },
      { x: box.left + box.width, y: box.top + box.height },
    ];
    expect(
      listFailures(({ algorithm, height, boxes, polylines }) => {
        const isInside = ({ x, y }) => x >= 1 && x <= width - 1 && y >= 1 && y <= height - 1;
        const points = [...boxes.flatMap(listCorners), ...polylines.flat()];
        return boxes.length !== algorithm.operatorCount || !points.every(isInside);
      }),
    ).toEqual([]);
  });

  it('leaves a gap between operators', () => {
    const areClose = (first, second) =>
      Math.abs(first.left - second.left) < first.width + 8 &&
      Math.abs(first.top - second.top) < first.height + 8;
    expect(
      listFailures(({ boxes }) =>
        boxes.some((first) => boxes.some((second) => first !== second && areClose(first, second))),
      ),
    ).toEqual([]);
  });

  it('draws no line through an operator', () => {
    const entersBox = ([start, end], box) =>
      Array.from({ length: 41 }, (_, step) => step / 40).some((fraction) => {
        const x = start.x + (end.x - start.x) * fraction - box.left;
        const y = start.y + (end.y - start.y) * fraction - box.top;
        return x > 0.01 && x < box.width - 0.01 && y > 0.01 && y < box.height - 0.01;
      });
    expect(
      listFailures(({ boxes, polylines }) =>
        listSegments(polylines).some((segment) => boxes.some((box) => entersBox(segment, box))),
      ),
    ).toEqual([]);
  });

  it('draws no crossing lines', () => {
    const computeSide = ([start, end], point) =>
      (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
    const separatesEnds = (line, [start, end]) => computeSide(line, start) * computeSide(line, end) < -0.01;
    expect(
      listFailures(({ polylines }) => {
        const segments = listSegments(polylines);
        return segments.some((first) =>
          segments.some((second) => separatesEnds(first, second) && separatesEnds(second, first)),
        );
      }),
    ).toEqual([]);
  });
});
