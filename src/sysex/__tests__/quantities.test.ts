import { formatByteCount, formatCount, formatDuration } from '../quantities';

it('formats counts with separators and plural nouns', () => {
  expect([formatCount(1, 'entry'), formatCount(12_948, 'entry'), formatCount(0, 'patch')]).toEqual([
    '1 entry',
    '12,948 entries',
    '0 patches',
  ]);
});

it('changes the size unit without rounding up to 1000', () => {
  expect([4104, 307_200, 999_999].map(formatByteCount)).toEqual(['4,104 B', '307 KB', '1.0 MB']);
});

it('changes the duration unit without rounding up to 60 s', () => {
  expect([80, 999.7, 59_990, 800_000].map(formatDuration)).toEqual([
    '80 ms',
    '1.0 s',
    '1 min 0 s',
    '13 min 20 s',
  ]);
});
