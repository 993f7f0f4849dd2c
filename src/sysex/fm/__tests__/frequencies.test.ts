import { formatDx7Frequency, formatFourOperatorFrequency } from '../frequencies';

it.each([
  [false, 0, 0, '×0.50'],
  [false, 1, 0, '×1.00'],
  [false, 31, 99, '×61.69'],
  [true, 0, 0, '1 Hz'],
  [true, 6, 64, '436.5 Hz'],
  [true, 3, 99, '9772 Hz'],
])('formats DX7 fixed=%s coarse=%d fine=%d as %s', (isFixed, coarse, fine, expectedLabel) => {
  expect(formatDx7Frequency({ isFixed, coarse, fine })).toBe(expectedLabel);
});

it.each([
  [false, 0, 7, 0, '×0.93'],
  [false, 4, 0, 0, '×1.00'],
  [false, 4, 15, 0, '×1.93'],
  [false, 5, 15, 0, '×2.73'],
  [false, 13, 0, 0, '×4.00'],
  [false, 44, 0, 0, '×14.13'],
  [false, 63, 15, 0, '×27.57'],
  [false, 64, 0, 0, '×?'],
  [true, 0, 0, 0, '8 Hz'],
  [true, 63, 15, 0, '255 Hz'],
  [true, 63, 15, 1, '510 Hz'],
])(
  'formats 4-op fixed=%s coarse=%d fine=%d range=%d as %s',
  (isFixed, coarse, fine, fixedRange, expectedLabel) => {
    expect(formatFourOperatorFrequency({ isFixed, coarse, fine, fixedRange })).toBe(expectedLabel);
  },
);
