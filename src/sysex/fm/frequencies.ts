interface OperatorFrequency {
  isFixed: boolean;
  coarse: number;
  fine: number;
}

// The 64 coarse values of a 4-operator voice are these ratios in ascending order. Each row holds the
// multiples of its second element, and a fine step adds a sixteenth of that element. Source: eclab/edisyn.
const FOUR_OPERATOR_RATIOS = [
  [0.5, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15],
  [0.71, 1.41, 2.82, 4.24, 5.65, 7.07, 8.48, 9.89, 11.3, 12.72, 14.1, 15.55, 16.96, 18.37, 19.78, 21.2],
  [0.78, 1.57, 3.14, 4.71, 6.28, 7.85, 9.42, 10.99, 12.56, 14.13, 15.7, 17.27, 18.84, 20.41, 21.98, 23.55],
  [0.87, 1.73, 3.46, 5.19, 6.92, 8.65, 10.38, 12.11, 13.84, 15.57, 17.3, 19.03, 20.76, 22.49, 24.22, 25.95],
]
  .flatMap((ratios) => ratios.map((ratio) => ({ ratio, fineStep: ratios[1] / 16 })))
  .sort((first, second) => first.ratio - second.ratio);

/** Returns a ratio such as "×1.00", or a fixed frequency such as "436.5 Hz". */
export function formatDx7Frequency({ isFixed, coarse, fine }: OperatorFrequency): string {
  if (isFixed) return `${Number((10 ** ((coarse % 4) + fine / 100)).toPrecision(4))} Hz`;
  return `×${((coarse || 0.5) * (1 + fine / 100)).toFixed(2)}`;
}

/** Like formatDx7Frequency. Models before the TX81Z have only `coarse`; their other fields are 0. */
export function formatFourOperatorFrequency(frequency: OperatorFrequency & { fixedRange: number }): string {
  const { isFixed, coarse, fixedRange } = frequency;
  // The four lowest coarse values span half a step, and so have eight fine values instead of sixteen.
  const fine = coarse < 4 ? Math.min(frequency.fine, 7) : frequency.fine;
  if (isFixed) return `${(((coarse >> 2) * 16 || 8) + fine) << (fixedRange & 7)} Hz`;
  const step = FOUR_OPERATOR_RATIOS[coarse];
  if (!step) return '×?';
  // The instrument truncates: 1 + 15/16 is displayed as 1.93.
  return `×${(Math.floor((step.ratio + fine * step.fineStep) * 100 + 1e-6) / 100).toFixed(2)}`;
}
