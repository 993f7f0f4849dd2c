import type { RequestStep } from './instrumentDescriptor';

/** Creates a step whose reply is `messageCount` messages that match `replyHeaders`. */
export function createRequestStep(
  bytes: ArrayLike<number>,
  replyHeaders: string | readonly string[],
  messageCount = 1,
): RequestStep {
  const headers = typeof replyHeaders === 'string' ? [replyHeaders] : replyHeaders;
  return { kind: 'sysex', bytes: Uint8Array.from(bytes), reply: { headers, messageCount } };
}
