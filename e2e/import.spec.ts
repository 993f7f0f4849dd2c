import { strToU8, unzipSync, zipSync } from 'fflate';
import { corruptChecksum } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { expect, test } from './support/test';

const BANK = buildDx7Bank({ names: ['WARM PAD'] });
const HEADERLESS_BANK = buildDx7Bank({ seed: 1 }).slice(6, -2);

test('a zip reports each file, and the whole import can be tagged and undone', async ({ app }) => {
  const zip = zipSync({
    'rom/clean.syx': BANK,
    'rom/again.syx': BANK,
    'headerless.dx7': HEADERLESS_BANK,
    'damaged.syx': corruptChecksum(buildDx7Bank({ seed: 2 })),
    'readme.txt': strToU8('Sounds for the DX7'),
    '__MACOSX/._a.syx': Uint8Array.of(0, 5, 0x16, 7),
  });
  await app.open();
  await app.importFiles([{ name: 'banks.zip', bytes: zip }]);
  for (const name of ['Imported: 4', 'Reframed: 1', 'Flagged: 1', 'Identical: 1', 'Skipped: 2']) {
    await expect(app.page.getByRole('group', { name })).toBeVisible();
  }
  await expect(app.getText('There is no SysEx in this file.')).toBeVisible();
  await app.page.getByRole('checkbox', { name: 'Identical' }).click();
  await expect(app.getText('Identical to “clean”.')).toBeVisible();
  await expect(app.getText('readme.txt')).toHaveCount(0);

  await app.pressButton('Tag all');
  await app.getDialog().getByRole('textbox').fill('attic');
  await app.pressDialogButton('Add tags');
  const listTags = () =>
    app.page.evaluate(() => sevenbitDev.workspace.store.getState().entries.flatMap(({ tags }) => tags));
  await expect.poll(listTags).toEqual(['attic', 'attic', 'attic', 'attic']);

  await app.pressButton('Undo import');
  await app.pressDialogButton('Delete');
  await app.openTabRoot('Library');
  await expect(app.getText('Import a file, capture, or open samples')).toBeVisible();
});

test('a file without SysEx and an unreadable shared file name their cause and change nothing', async ({
  app,
}) => {
  await app.open('/import?uri=file%3A%2F%2F%2Fabsent.syx');
  await expect(app.getText('The file could not be read.')).toBeVisible();
  await app.chooseFiles([{ name: 'notes.syx', bytes: strToU8('foo bar') }], () =>
    app.pressButton('Choose other files'),
  );
  await expect(app.getText('There is no SysEx in this file.')).toBeVisible();
  await app.openTabRoot('Library');
  await expect(app.getText('Import a file, capture, or open samples')).toBeVisible();
});

test('Cancel during an import adds nothing', async ({ app }) => {
  await app.open('/import');
  const reading = await app.page.evaluateHandle(
    (values) => {
      const { promise, resolve } = Promise.withResolvers<Uint8Array>();
      sevenbitDev.services.files.pickFiles = async () => [
        { name: 'slow.syx', byteCount: values.length, readBytes: () => promise },
      ];
      return { finish: () => resolve(Uint8Array.from(values)) };
    },
    [...BANK],
  );
  await app.pressButton('Choose files');
  await expect(app.page.getByRole('progressbar', { name: 'Import progress' })).toBeVisible();
  await app.pressButton('Cancel');
  await reading.evaluate(({ finish }) => finish());
  await expect(app.getText('Import cancelled. Nothing was added.')).toBeVisible();
  await app.openTabRoot('Library');
  await expect(app.getText('Import a file, capture, or open samples')).toBeVisible();
});

test('pasted text with a mistyped byte stays in the form, and imports once corrected', async ({ app }) => {
  await app.open();
  await app.chooseMenuItem('Paste hex text', 'Add');
  await app.page.getByLabel('SysEx bytes').fill('F0 7E 7F\nO9 01 F7');
  await app.page.getByLabel('Name', { exact: true }).fill('GM reset');
  await app.pressDialogButton('Import');
  await expect(app.getDialog().getByRole('alert')).toContainText('Line 2: “O9”');
  await app.page.getByLabel('SysEx bytes').fill('0xF0, 0x7E, 0x7F, 0x09, 0x01, 0xF7');
  await app.pressDialogButton('Import');

  await expect(app.getTitle()).toHaveText('GM reset');
  const file = await app.captureDownload(() => app.chooseMenuItem('Share as .syx'));
  expect(file).toEqual({ name: 'GM reset.syx', bytes: Uint8Array.of(0xf0, 0x7e, 0x7f, 0x09, 0x01, 0xf7) });
});

test('a file dropped on another tab opens its entry', async ({ app }) => {
  await app.open('/settings');
  const dataTransfer = await app.page.evaluateHandle(
    (values) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(values)], 'Dropped.syx'));
      return transfer;
    },
    [...BANK],
  );
  await app.page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await expect(app.getText('Drop to import')).toBeVisible();
  await app.page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(app.getTitle()).toHaveText('Dropped');
  await app.pressButton('Back');
  await expect(app.getEntryRow('Dropped')).toBeVisible();
});

test('an entry exports as its original file and as .mid, and a selection as a zip', async ({ app }) => {
  const voice = buildDx7Voice();
  await app.open();
  await app.importEntry('Bank', HEADERLESS_BANK);
  expect((await app.captureDownload(() => app.chooseMenuItem('Share original file'))).bytes).toEqual(
    HEADERLESS_BANK,
  );
  const midiFile = await app.captureDownload(() => app.chooseMenuItem('Share as .mid'));
  expect(midiFile.name).toBe('Bank.mid');

  await app.importFiles([midiFile, { name: 'Lead: 1?.syx', bytes: voice }]);
  await expect(app.getText('Identical to “Bank”.')).toBeVisible();
  await app.pressButton('Done');
  await app.pressButton('Select');
  await app.pressButton('Select all');
  const zip = await app.captureDownload(() => app.chooseMenuItem('Export as zip', 'Actions'));
  const bank = buildDx7Bank({ seed: 1 });
  expect({ ...unzipSync(zip.bytes) }).toEqual({
    'Bank.syx': bank,
    'Bank (2).syx': bank,
    'Lead_ 1_.syx': voice,
  });
});
