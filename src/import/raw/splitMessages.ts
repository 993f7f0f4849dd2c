import { createSysexParser, type FramedMessage } from '@/src/sysex/framing/sysexParser';
import type { Steps } from '@/src/sysex/steps';
import { ImportError } from '../ImportError';
import { MAX_FILE_MESSAGES } from '../limits';
import { findVerbatimEnd } from './findVerbatimEnd';

export interface LocatedMessage extends FramedMessage {
  startOffset: number;
  /** Exclusive. */
  endOffset: number;
  /** Count of real-time bytes that were removed from inside the message. */
  realTimeByteCount: number;
  isWellFramed: boolean;
}

const BYTES_PER_STEP = 16_384;

/** Tokenizes bytes that are complete: a raw file, or the joined packets of a MIDI file event. */
export function* splitMessages(fileBytes: Uint8Array): Steps<LocatedMessage[]> {
  const messages: LocatedMessage[] = [];
  let verbatimEndOffset: number | null = null;
  const parser = createSysexParser({
    findVerbatimEnd: (bytes, startOffset, statusOffset) =>
      (verbatimEndOffset = findVerbatimEnd(bytes, startOffset, statusOffset)),
    onMessage({ bytes, termination }, startOffset, endOffset) {
      if (messages.length === MAX_FILE_MESSAGES) throw new ImportError('too_many_messages');
      const isWellFramed = termination === 'f7' && endOffset !== verbatimEndOffset;
      const realTimeByteCount = endOffset - startOffset - bytes.length;
      messages.push({ bytes, termination, startOffset, endOffset, realTimeByteCount, isWellFramed });
    },
  });
  let offset = 0;
  while (offset < fileBytes.length) {
    if (offset > 0) yield offset / fileBytes.length;
    offset = parser.pushRange(fileBytes, offset, offset + BYTES_PER_STEP);
  }
  parser.flush('file');
  return messages;
}
