import * as fc from 'fast-check';
import { ALL_FORMATS } from '../formats/allFormats';
import { getFieldAt } from '../inspection/fields';
import { inspectMessages } from '../inspection/inspectMessages';
import { listInstruments } from '../instruments/instruments';
import { listSounds } from '../patches/sounds';
import { listRegisteredTypes, matchesType } from '../registry';
import { listRepairs } from '../repair/repairs';
import { setDeviceChannel } from '../transformations/deviceChannel';
import { buildExampleMessage } from './contractExamples';

const EXAMPLES = ALL_FORMATS.map((format) => [
  format.id,
  format.messageTypes.map((type) => ({ type, bytes: buildExampleMessage(type) })),
]);

const inspectMessage = (bytes) => inspectMessages([bytes]).messages[0];

test('format and instrument ids are unique', () => {
  for (const ids of [ALL_FORMATS, listInstruments()].map((items) => items.map((item) => item.id))) {
    expect(ids).toEqual([...new Set(ids)]);
  }
});

describe.each(EXAMPLES)('%s', (formatId, examples) => {
  test('a valid message of each type is claimed by this format alone and has no warning', () => {
    expect(examples.filter(({ bytes }) => !bytes).map(({ type }) => type.header)).toEqual([]);
    for (const { bytes } of examples) {
      const matches = listRegisteredTypes().filter((candidate) => matchesType(candidate, bytes));
      const bestMatches = matches.filter((match) => match.priority === matches[0].priority);
      expect([...new Set(bestMatches.map(({ format }) => format.id))]).toEqual([formatId]);
      expect(inspectMessage(bytes).warnings.filter(({ code }) => code !== 'incomplete-dump')).toEqual([]);
    }
  });

  test('the device channel changes neither the type nor the checksum result', () => {
    for (const { type, bytes } of examples) {
      const original = inspectMessage(bytes);
      for (const channel of original.deviceChannelCount > 0 ? [2, original.deviceChannelCount] : [null]) {
        const message = inspectMessage(setDeviceChannel(bytes, channel ?? 2));
        expect([
          message.type?.header,
          message.type === type,
          message.checksum,
          message.deviceChannel,
        ]).toEqual([type.header, true, original.checksum, channel]);
      }
    }
  });

  test('an extra byte gives a warning wherever the length is fixed, and never another model', () => {
    for (const { type, bytes } of examples) {
      const longer = new Uint8Array(bytes.length + 1);
      longer.set(bytes.subarray(0, -1));
      longer[bytes.length] = 0xf7;
      const [original, message] = [bytes, longer].map(inspectMessage);
      const hasWarning = message.warnings.some(({ code }) => code === 'length');
      expect([type.header, message.model, hasWarning]).toEqual([
        type.header,
        original.model,
        original.expectedLengths.length > 0,
      ]);
    }
  });
});

test('mutated messages never throw, and a repair leaves no fault in the messages that it changes', () => {
  const mutatedMessage = fc
    .tuple(
      fc.constantFrom(
        ...EXAMPLES.flatMap(([, examples]) => examples.filter(({ type }) => type.effect !== 'request')),
      ),
      fc.array(fc.tuple(fc.oneof(fc.nat(20), fc.nat()), fc.nat(255)), { maxLength: 3 }),
      fc.option(fc.nat(), { freq: 2 }),
    )
    .map(([{ bytes }, edits, cutOffset]) => {
      const result = bytes.slice(0, cutOffset === null ? undefined : cutOffset % bytes.length);
      for (const [offset, value] of edits) result[offset % bytes.length] = value;
      return result;
    });
  fc.assert(
    fc.property(fc.array(mutatedMessage, { minLength: 1, maxLength: 3 }), (messages) => {
      const inspection = inspectMessages(messages);
      getFieldAt(inspection, 0, messages[0].length >> 1);
      expect(listSounds(messages).map(Boolean)).toEqual(
        inspection.patches.map((patch) => patch.capabilities.canCompare),
      );
      for (const repair of listRepairs(messages)) {
        const { warnings } = inspectMessage(repair.messages[repair.changes[0].messageIndex]);
        expect(warnings.filter(({ code }) => code !== 'incomplete-dump')).toEqual([]);
      }
    }),
    { seed: 7, numRuns: 400 },
  );
});
