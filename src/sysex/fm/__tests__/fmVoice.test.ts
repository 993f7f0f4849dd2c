import { encodeText } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { buildFourOpBank, buildFourOpVoice } from '@/dev/fixtures/fourOp';
import { buildRefaceDxVoice } from '@/dev/fixtures/refaceDx';
import { buildYamahaDump } from '@/dev/fixtures/yamaha';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { describeOperator, readFmVoice } from '../fmVoice';

const readVoice = (messages, patchIndex = 0) => readFmVoice(inspectMessages(messages), patchIndex);

it('reads a DX7 voice, whose operators are stored from OP6 to OP1', () => {
  const operators = [6, 5, 4, 3, 2, 1].flatMap((number) => [
    95,
    29,
    20,
    50,
    99,
    95,
    3,
    0,
    0,
    0,
    0,
    0,
    0,
    0,
    0,
    0,
    90 + number,
    0,
    number,
    0,
    7,
  ]);
  const common = [99, 99, 99, 99, 50, 50, 50, 50, 4, 6, 1, 35, 0, 0, 0, 1, 4, 3, 24];
  const voice = readVoice([buildYamahaDump(0x00, [...operators, ...common, ...encodeText('GLASS EP', 10)])]);
  expect(voice).toMatchObject({ algorithmNumber: 5, feedback: 6, transposeNote: 'C3', lfoWave: 'SIN' });
  expect(voice.operators.map(({ outputLevel }) => outputLevel)).toEqual([91, 92, 93, 94, 95, 96]);
  expect(describeOperator(voice.operators[2])).toBe(
    'Operator 3, carrier: frequency ×3.00, output level 93. Envelope rates 95, 29, 20, 50; levels 99, 95, 3, 0.',
  );
});

it('reads a 4-operator voice, whose operators are stored as OP4, OP2, OP3, OP1', () => {
  const operators = [4, 2, 3, 1].flatMap((number) => [31, 9, 2, 8, 13, 0, 0, 0, 0, 0, 90 + number, 8, 3]);
  const common = [2, 7, 35, 0, 0, 0, 0, 2, 6, 0, 13, 0, 4, 0, 0, 99, 1, 0, 0, 50, 0, 0, 0, 50, 0];
  const voice = readVoice([
    buildYamahaDump(0x03, [...operators, ...common, ...encodeText('Bass', 10), 99, 99, 99, 50, 50, 50]),
  ]);
  expect(voice).toMatchObject({ algorithmNumber: 3, feedback: 7, transposeNote: 'C#2', lfoWave: 'TRI' });
  expect(voice.operators.map(({ outputLevel }) => outputLevel)).toEqual([91, 92, 93, 94]);
  expect(describeOperator(voice.operators[1])).toBe(
    'Operator 2: frequency ×2.00, output level 92. Envelope attack 31, decay 9 to level 13, second decay 2, release 8.',
  );
});

it('reads the same voice from a bank and from a single dump', () => {
  expect(readVoice([buildDx7Bank()], 9).operators).toEqual(readVoice([buildDx7Voice({ seed: 9 })]).operators);
  expect(readVoice([buildFourOpBank()], 9).operators).toEqual(
    readVoice(buildFourOpVoice({ seed: 9 })).operators,
  );
});

it('does not guess an algorithm that is out of range', () => {
  const bytes = buildDx7Voice();
  bytes[6 + 134] = 40;
  expect(readVoice([bytes])).toMatchObject({ algorithmNumber: 41, algorithm: null });
});

it('returns null for another kind of patch', () => {
  expect(readVoice(buildRefaceDxVoice())).toBeNull();
});
