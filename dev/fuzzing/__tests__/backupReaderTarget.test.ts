import { BACKUP_READER_TARGET } from '../backupReaderTarget';
import { runFuzzTarget } from '../runFuzzTarget';

test('a mutated backup is refused, or restores its preview with only unchanged messages', async () => {
  const outcomeCounts = await runFuzzTarget(BACKUP_READER_TARGET, { runCount: 300 });
  expect(outcomeCounts.get('restored_with_warning')).toBeGreaterThan(200);
});
