import { corruptChecksum } from '@/dev/fixtures/bytes';
import { buildDx7Bank } from '@/dev/fixtures/dx7';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import { createMemoryFile } from '@/src/import/fileAccess';
import { BLOCKING_TASK, TaskCancelledError } from '@/src/sysex/task';
import { importIntoWorkspace } from '../importIntoWorkspace';
import { findSingleCleanEntry, groupImportItems, listImportReasons } from '../importReport';

const BANK = buildDx7Bank();
const FILES = [
  createMemoryFile('headerless.syx', BANK.slice(6, -2)),
  createMemoryFile('damaged.syx', corruptChecksum(BANK)),
  createMemoryFile('empty.syx', new Uint8Array(0)),
];

test('an import reports reframed, flagged, identical and skipped files', async () => {
  const { workspace } = await openMemoryWorkspace();
  const firstItems = await importIntoWorkspace(
    workspace,
    [createMemoryFile('First.syx', BANK)],
    BLOCKING_TASK,
  );
  expect(findSingleCleanEntry(firstItems).name).toBe('First');

  const groups = groupImportItems(await importIntoWorkspace(workspace, FILES, BLOCKING_TASK));
  const fileNames = Object.entries(groups).map(([name, items]) => [
    name,
    items.map(({ fileName }) => fileName),
  ]);
  expect(Object.fromEntries(fileNames)).toEqual({
    all: ['empty.syx', 'damaged.syx', 'headerless.syx'],
    imported: ['headerless.syx', 'damaged.syx'],
    reframed: ['headerless.syx'],
    flagged: ['damaged.syx'],
    identical: ['headerless.syx'],
    skipped: ['empty.syx'],
  });
  expect(listImportReasons(groups.identical[0])).toContain('Identical to “First”.');
  expect(findSingleCleanEntry(groups.flagged)).toBeNull();
  expect(await workspace.loadOriginalFile(groups.reframed[0].entry.id)).toEqual({
    name: 'headerless.syx',
    bytes: BANK.slice(6, -2),
  });
});

test('cancellation at any progress report adds nothing', async () => {
  const { workspace } = await openMemoryWorkspace();
  const entryCounts = [];
  for (let cancelIndex = 0; entryCounts.at(-1) !== 2; cancelIndex++) {
    let reportCount = 0;
    const task = {
      reportProgress() {
        if (reportCount++ >= cancelIndex) throw new TaskCancelledError();
      },
    };
    const outcome = await importIntoWorkspace(workspace, FILES, task).catch((error) => error);
    entryCounts.push(workspace.store.getState().entries.length);
    expect(entryCounts.at(-1)).toBe(outcome instanceof TaskCancelledError ? 0 : 2);
  }
  expect(entryCounts.length).toBeGreaterThan(FILES.length);
});
