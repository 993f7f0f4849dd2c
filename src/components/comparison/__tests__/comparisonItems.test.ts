import { buildDx7Bank } from '@/dev/fixtures/dx7';
import { BLOCKING_TASK } from '@/src/sysex/task';
import { compareMessages } from '@/src/workspace/comparison/compareMessages';
import { listComparisonItems } from '../comparisonItems';

test('a patch with more than three ranges lists them only when it is expanded', async () => {
  // Four ranges in voice 1, and three in voice 2.
  const changedOffsets = [10, 20, 30, 40, 140, 150, 160];
  const before = buildDx7Bank();
  const after = before.map((byte, offset) => (changedOffsets.includes(offset) ? byte ^ 1 : byte));
  const { changes } = await compareMessages(
    [{ bytes: before, sha256: 'before' }],
    [{ bytes: after, sha256: 'after' }],
    BLOCKING_TASK,
  );
  const listRows = (expandedRanges) =>
    listComparisonItems(changes, new Set(expandedRanges)).map((item) =>
      item.type === 'range' ? item.range.afterOffset : item.type,
    );
  expect(listRows([])).toEqual(['message', 'patch', 'patch', 140, 150, 160]);
  expect(listRows([changes[0].ranges[0]])).toEqual([
    'message',
    'patch',
    10,
    20,
    30,
    40,
    'patch',
    140,
    150,
    160,
  ]);
});
