import { SYSEX_END, SYSEX_START } from '@/src/sysex/framing/statusBytes';
import { formatCount } from '@/src/sysex/quantities';
import type { Steps } from '@/src/sysex/steps';
import { ContentBuilder } from '../ContentBuilder';
import type { FileContent } from '../types';
import { readHeaderlessDx7 } from './headerlessDx7';
import { isRecognizedDump, selectMessages } from './selectMessages';
import { splitMessages, type LocatedMessage } from './splitMessages';

function isCleanFile(fileBytes: Uint8Array, messages: LocatedMessage[]): boolean {
  let byteCount = 0;
  for (const message of messages) {
    if (!message.isWellFramed) return false;
    byteCount += message.bytes.length;
  }
  return byteCount === fileBytes.length;
}

function noteSkippedBytes(builder: ContentBuilder, fileBytes: Uint8Array, messages: LocatedMessage[]): void {
  const skippedByteCounts = { 'before the SysEx': 0, 'between messages': 0, 'after the SysEx': 0 };
  for (let index = 0; index <= messages.length; index++) {
    const skippedBytes = fileBytes.subarray(
      messages[index - 1]?.endOffset ?? 0,
      messages[index]?.startOffset,
    );
    if (skippedBytes.includes(SYSEX_START) || skippedBytes.includes(SYSEX_END)) builder.keepOriginal();
    if (index === 0) skippedByteCounts['before the SysEx'] += skippedBytes.length;
    else if (index < messages.length) skippedByteCounts['between messages'] += skippedBytes.length;
    else skippedByteCounts['after the SysEx'] += skippedBytes.length;
  }
  for (const [position, byteCount] of Object.entries(skippedByteCounts)) {
    if (byteCount > 0) builder.addNote(`Skipped ${formatCount(byteCount, 'byte')} ${position}.`);
  }
}

/** Reads binary SysEx, with or without a wrapper, and DX7 voices without a frame. */
export function* readRawFile(fileBytes: Uint8Array): Steps<FileContent> {
  const builder = new ContentBuilder(fileBytes);
  let messages = yield* splitMessages(fileBytes);
  if (!isCleanFile(fileBytes, messages)) {
    const candidates = messages.map((message) => builder.restoreFrame(message));
    messages = selectMessages(fileBytes, candidates);
    const headerlessContent = messages.some(isRecognizedDump) ? null : readHeaderlessDx7(fileBytes);
    if (headerlessContent) return headerlessContent;
    noteSkippedBytes(builder, fileBytes, messages);
  }
  for (const message of messages) builder.addMessage(message, null);
  return builder.buildContent();
}
