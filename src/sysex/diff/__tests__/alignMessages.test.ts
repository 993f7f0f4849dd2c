import * as fc from 'fast-check';
import { BLOCKING_TASK, TaskCancelledError } from '@/src/sysex/task';
import { alignMessages } from '../alignMessages';

const { imul } = Math;

function scrambleInteger(value) {
  const mixed = imul(value ^ (value >>> 15), 0x85ebca6b);
  return imul(mixed ^ (mixed >>> 13), 0xc2b2ae35) >>> 25;
}

/** Messages of one id differ only in the revision byte; messages of different ids share only the header. */
function createMessage(id, revision = 0) {
  const bytes = new Uint8Array(24);
  for (let offset = 3; offset < 23; offset++) bytes[offset] = scrambleInteger(id * 32 + offset);
  bytes[0] = 0xf0;
  bytes[1] = 0x7d;
  bytes[2] = revision;
  bytes[23] = 0xf7;
  return { sha256: `${id}/${revision}`, bytes };
}

const createMessages = (count, revision = 0) =>
  Array.from({ length: count }, (_, id) => createMessage(id, revision));
const computeAlignment = (before, after) => alignMessages(before, after, BLOCKING_TASK);
const createAdded = (afterIndex) => ({ type: 'added', beforeIndex: null, afterIndex });
const createRemoved = (beforeIndex) => ({ type: 'removed', beforeIndex, afterIndex: null });
const createChanged = (beforeIndex, afterIndex) => ({ type: 'changed', beforeIndex, afterIndex });

function countByType(differences) {
  const counts = { added: 0, removed: 0, changed: 0 };
  for (const { type } of differences) counts[type]++;
  return counts;
}

describe('alignMessages', () => {
  it('does not mark the messages after an insertion or a removal as changed', async () => {
    const before = createMessages(10);
    const after = [before[0], createMessage(99), ...before.slice(1, 7), ...before.slice(8)];
    expect(await computeAlignment(before, after)).toEqual([createAdded(1), createRemoved(7)]);
  });

  it('pairs an edited message with its original when another is inserted before it', async () => {
    const before = createMessages(3);
    const after = [before[0], createMessage(99), createMessage(1, 1), before[2]];
    expect(await computeAlignment(before, after)).toEqual([createAdded(1), createChanged(1, 2)]);
  });

  it('finds an insertion and a removal when every other message changed too', async () => {
    const after = createMessages(4, 1);
    after.splice(1, 0, createMessage(99));
    expect(await computeAlignment(createMessages(5), after)).toEqual([
      createChanged(0, 0),
      createAdded(1),
      createChanged(1, 2),
      createChanged(2, 3),
      createChanged(3, 4),
      createRemoved(4),
    ]);
  });

  it('reports another patch in the same position as changed', async () => {
    expect(await computeAlignment(createMessages(2), [createMessage(50), createMessage(51)])).toEqual([
      createChanged(0, 0),
      createChanged(1, 1),
    ]);
  });

  it('does not pair unrelated messages', async () => {
    const identityRequest = { sha256: 'identity', bytes: Uint8Array.of(0xf0, 0x7e, 0x7f, 0x06, 0x01, 0xf7) };
    expect(await computeAlignment([createMessage(0)], [identityRequest])).toEqual([
      createRemoved(0),
      createAdded(0),
    ]);
  });

  it('aligns 100,000 messages with thousands of edits', async () => {
    const before = createMessages(100_000);
    const after = before.flatMap((message, id) => {
      if (id % 100 === 10) return [];
      if (id % 100 === 40) return [createMessage(id, 1)];
      return id % 100 === 70 ? [createMessage(id + 100_000), message] : [message];
    });
    expect(countByType(await computeAlignment(before, after))).toEqual({
      added: 1000,
      removed: 1000,
      changed: 1000,
    });
  });

  it('finds a long insertion and a long removal among 100,000 messages of which none is unique', async () => {
    const alphabet = createMessages(9);
    const before = Array.from({ length: 100_000 }, (_, index) => alphabet[scrambleInteger(index) % 8]);
    const insertion = Array(2000).fill(alphabet[8]);
    const after = before.slice(0, 500).concat(insertion, before.slice(500, 90_000), before.slice(91_000));
    expect(countByType(await computeAlignment(before, after))).toEqual({
      added: 2000,
      removed: 1000,
      changed: 0,
    });
  });

  it('reports only removals or only insertions, however many, among repeated messages', async () => {
    const alphabet = createMessages(100);
    const whole = Array.from({ length: 5000 }, (_, index) => alphabet[scrambleInteger(index) % 100]);
    const subset = whole.filter((_, index) => index % 3 === 0);
    expect(countByType(await computeAlignment(whole, subset))).toEqual({
      added: 0,
      removed: 3333,
      changed: 0,
    });
    expect(countByType(await computeAlignment(subset, whole))).toEqual({
      added: 3333,
      removed: 0,
      changed: 0,
    });
  });

  it('stops when the task is cancelled', async () => {
    const task = {
      reportProgress() {
        throw new TaskCancelledError();
      },
    };
    await expect(alignMessages(createMessages(5), createMessages(5, 1), task)).rejects.toThrow(
      TaskCancelledError,
    );
  });

  it('leaves equal sequences once the differences are taken out', async () => {
    const messages = fc.array(
      fc.tuple(fc.nat(6), fc.nat(1)).map(([id, revision]) => createMessage(id, revision)),
      { maxLength: 400, size: 'max' },
    );
    await fc.assert(
      fc.asyncProperty(messages, messages, async (before, after) => {
        const differences = await computeAlignment(before, after);
        const listUnchanged = (side, indexField) => {
          const indexes = differences
            .map((difference) => difference[indexField])
            .filter((index) => index !== null);
          expect(indexes).toEqual([...new Set(indexes)].sort((first, second) => first - second));
          return side.filter((_, index) => !indexes.includes(index)).map(({ sha256 }) => sha256);
        };
        expect(listUnchanged(before, 'beforeIndex')).toEqual(listUnchanged(after, 'afterIndex'));
      }),
      { seed: 6, numRuns: 60 },
    );
  });
});
