import { unzipSync } from 'fflate';
import { joinMessages } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import { readFileContent } from '@/src/import/fileContent';
import { BLOCKING_TASK } from '@/src/sysex/task';
import { createMessageFile, writeEntriesZip } from '../exportFiles';

const VOICE = buildDx7Voice();

test('a MIDI file keeps an imported pause, and otherwise waits for the cable and the gap', async () => {
  const chunks = [];
  const messages = [{ bytes: VOICE, pauseAfterMs: 3000 }, { bytes: buildDx7Bank() }, { bytes: VOICE }];
  const file = await createMessageFile('Set', messages, 'mid', BLOCKING_TASK);
  await file.writeContent((chunk) => chunks.push(chunk));
  // A bank takes 1,314 ms at 3,125 bytes per second, and its gap is 500 ms.
  expect(readFileContent(joinMessages(chunks)).messages.map(({ pauseAfterMs }) => pauseAfterMs)).toEqual([
    3000,
    1814,
    null,
  ]);
});

test('a zip holds each entry under its own name and reports the missing ones', async () => {
  const { workspace } = await openMemoryWorkspace();
  const entries = await workspace.addEntries([
    { name: 'A/B', origin: 'import', messages: [{ bytes: VOICE }] },
    { name: 'a:b', origin: 'import', messages: [{ bytes: VOICE }, { bytes: VOICE }] },
  ]);
  const chunks = [];
  const entryIds = [...entries.map(({ id }) => id), 'absent'];
  expect(await writeEntriesZip(workspace, entryIds, (chunk) => chunks.push(chunk), BLOCKING_TASK)).toEqual([
    'absent',
  ]);
  expect({ ...unzipSync(joinMessages(chunks)) }).toEqual({
    'A_B.syx': VOICE,
    'a_b (2).syx': joinMessages([VOICE, VOICE]),
  });
});
