import { getFieldAt } from '../inspection/fields';
import { inspectMessages } from '../inspection/inspectMessages';
import { convertToEditBuffer, extractPatch, renamePatch } from '../patches/patchOperations';
import { computeFingerprint, getSound } from '../patches/sounds';
import { listPatchExamples } from './contractExamples';

const NEW_NAME = 'AB 12';

function describePatch(inspection, patchIndex) {
  const { soundType, bytes } = getSound(inspection, patchIndex);
  return { name: inspection.patches[patchIndex].name, soundType, sound: Buffer.from(bytes).toString('hex') };
}

const listWarnings = (inspection) => inspection.messages.flatMap((message) => message.warnings);

/** Lists the fields of the changed bytes. A 7-in-8 group that starts before the name holds high bits of it. */
function listChangedFields(inspection, messages) {
  const fieldNames = new Set();
  messages.forEach((bytes, messageIndex) => {
    const { bytes: originalBytes, type } = inspection.messages[messageIndex];
    const getName = (offset) => getFieldAt(inspection, messageIndex, offset)?.name.replace(/ \d+$/, '');
    for (let offset = 0; offset < bytes.length; offset++) {
      if (bytes[offset] === originalBytes[offset]) continue;
      const isPacked = type.payload?.codec?.getEncodedLength(7) === 8;
      const isShared =
        isPacked && [offset - 1, offset + 7].some((other) => getName(other) === 'Name character');
      fieldNames.add(isShared ? 'Name character' : getName(offset));
    }
  });
  return [...fieldNames].filter((name) => name !== 'Checksum');
}

describe.each(listPatchExamples())('%s', (_, dumps) => {
  // The first, a middle and the last patch of each dump.
  const targets = dumps.map(inspectMessages).flatMap((inspection) => {
    const { length } = inspection.patches;
    return [...new Set([0, (length - 1) >> 1, length - 1])].map((patchIndex) => ({ inspection, patchIndex }));
  });

  function testCapability(capability, title, checkPatch) {
    const capableTargets = targets.filter(
      ({ inspection, patchIndex }) => inspection.patches[patchIndex]?.capabilities[capability],
    );
    if (capableTargets.length > 0) test(title, () => capableTargets.forEach(checkPatch));
  }

  test('every example is free of warnings and has intact patches', () => {
    expect(targets.length).toBeGreaterThan(0);
    for (const { inspection, patchIndex } of targets) {
      expect(listWarnings(inspection)).toEqual([]);
      expect([inspection.dumps[0].label, inspection.patches[patchIndex]?.capabilities.canCompare]).toEqual([
        inspection.dumps[0].label,
        true,
      ]);
    }
  });

  testCapability(
    'canRename',
    'a rename changes only name and checksum bytes and keeps the fingerprint',
    ({ inspection, patchIndex }) => {
      const messages = renamePatch(inspection, patchIndex, NEW_NAME);
      const renamed = inspectMessages(messages);
      const expectedNames = inspection.patches.map(({ name }, index) =>
        index === patchIndex ? NEW_NAME : name,
      );
      expect(renamed.patches.map(({ name }) => name)).toEqual(expectedNames);
      expect(listWarnings(renamed)).toEqual([]);
      expect(listChangedFields(inspection, messages)).toEqual(['Name character']);
      expect(computeFingerprint(getSound(renamed, patchIndex))).toBe(
        computeFingerprint(getSound(inspection, patchIndex)),
      );
    },
  );

  testCapability(
    'canExtract',
    'an extracted patch is recognised with the same name and sound',
    ({ inspection, patchIndex }) => {
      const extracted = inspectMessages(extractPatch(inspection, patchIndex));
      expect(extracted.patches.length).toBe(1);
      expect(listWarnings(extracted)).toEqual([]);
      expect(describePatch(extracted, 0)).toEqual(describePatch(inspection, patchIndex));
    },
  );

  testCapability(
    'canConvertToEditBuffer',
    'the edit-buffer form has the same sound and writes nothing else',
    ({ inspection, patchIndex }) => {
      const converted = inspectMessages(convertToEditBuffer(inspection, patchIndex));
      expect([...new Set(converted.messages.map((message) => message.effect.kind))]).toEqual(['edit-buffer']);
      expect(listWarnings(converted)).toEqual([]);
      expect(describePatch(converted, 0).sound).toBe(describePatch(inspection, patchIndex).sound);
    },
  );
});
