import { ALL_FORMATS } from '../formats/allFormats';
import { inspectMessages } from '../inspection/inspectMessages';
import { summarizeMessages } from '../inspection/summarizeMessages';
import { buildExampleMessage } from './contractExamples';

/** In every format, the header and the first name end before this offset. */
const EXHAUSTIVE_LENGTH = 520;
const TRAILER_LENGTH = 16;
/** A prime, so that the offsets differ from record to record. */
const OFFSET_STRIDE = 251;

/** Lists every length, except in the middle of a long message, whose layout only repeats there. */
function listTruncationLengths(length) {
  return Array.from({ length }, (_, offset) => offset).filter(
    (offset) =>
      offset < EXHAUSTIVE_LENGTH || offset >= length - TRAILER_LENGTH || offset % OFFSET_STRIDE === 0,
  );
}

test.each(ALL_FORMATS)(
  'a truncated $id message is inspected and summarised alike, with or without F7',
  (format) => {
    const mismatches = [];
    for (const type of format.messageTypes) {
      const bytes = buildExampleMessage(type);
      // In descending order, each F7 overwrites a byte that no later truncation contains.
      for (const length of listTruncationLengths(bytes.length).reverse()) {
        bytes[length] = 0xf7;
        const messages = [bytes.subarray(0, length), bytes.subarray(0, length + 1)];
        const { patches } = inspectMessages(messages);
        const summary = summarizeMessages(messages);
        const isConsistent =
          summary.partialCount > 0 &&
          summary.patchCount === patches.length &&
          summary.patchNames === patches.map((patch) => patch.name ?? '').join('\n');
        if (!isConsistent) mismatches.push(`${type.header} at ${length}`);
      }
    }
    expect(mismatches).toEqual([]);
  },
);
