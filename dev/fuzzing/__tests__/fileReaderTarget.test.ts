import { FILE_READER_TARGET } from '../fileReaderTarget';
import { runFuzzTarget } from '../runFuzzTarget';

test('mutated files yield an entry or an import error, never an exception', async () => {
  const outcomeCounts = await runFuzzTarget(FILE_READER_TARGET, { runCount: 1000 });
  expect([...outcomeCounts.keys()]).toEqual(
    expect.arrayContaining(['imported', 'no_sysex', 'invalid_hex_text', 'damaged_midi_file', 'damaged_zip']),
  );
});
