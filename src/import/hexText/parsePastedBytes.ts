import { SYSEX_END, SYSEX_START } from '@/src/sysex/framing/statusBytes';
import { runSteps } from '@/src/sysex/steps';
import { ImportError } from '../ImportError';
import { parseHexText } from './parseHexText';
import { quoteToken } from './tokens';

type PastedBytes = { bytes: Uint8Array; reason: null } | { bytes: null; reason: string };

/** Reads any run of bytes. Words are tolerated only around whole messages, where their role is certain. */
export function parsePastedBytes(text: string): PastedBytes {
  try {
    const { bytes, firstSkippedWord } = runSteps(parseHexText(text));
    const isWholeMessage = bytes[0] === SYSEX_START && bytes[bytes.length - 1] === SYSEX_END;
    if (firstSkippedWord !== null && !isWholeMessage) {
      return {
        bytes: null,
        reason: `${quoteToken(firstSkippedWord)} is not a byte. A byte is two digits from 0–9 and A–F.`,
      };
    }
    return bytes.length > 0
      ? { bytes, reason: null }
      : { bytes: null, reason: 'There are no bytes in this text.' };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { bytes: null, reason: error.reason };
  }
}
