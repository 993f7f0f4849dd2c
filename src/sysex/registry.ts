import {
  resolveValue,
  type EffectKind,
  type MessageType,
  type RecognizedMessage,
  type SysexFormat,
} from './descriptors/descriptor';
import { compileHeaderPattern, matchesHeader, type HeaderPattern } from './descriptors/headerPattern';
import { ALL_FORMATS } from './formats/allFormats';
import { getFramingProblem } from './framing/framingProblem';
import type { Recognition } from './inspection/summary';

interface RegisteredType {
  format: SysexFormat;
  type: MessageType;
  pattern: HeaderPattern;
  /** Of several matching types, the one with the highest priority wins. */
  priority: number;
}

let registeredTypes: RegisteredType[] | null = null;
const candidatesByDispatchKey = new Map<number, RegisteredType[]>();

/** Lists the message types of all formats, by descending priority. */
export function listRegisteredTypes(): readonly RegisteredType[] {
  registeredTypes ??= ALL_FORMATS.flatMap((format) =>
    format.messageTypes.map((type) => {
      const pattern = compileHeaderPattern(type.header);
      return { format, type, pattern, priority: pattern.fixedNibbleCount * 2 + (type.matches ? 1 : 0) };
    }),
  ).sort((first, second) => second.priority - first.priority);
  return registeredTypes;
}

/** Dispatches on byte 1, the manufacturer, and byte 3: a model, a format or the end of a three-byte ID. */
function listCandidates(bytes: Uint8Array): readonly RegisteredType[] {
  const dispatchKey = (bytes[1] << 8) | bytes[3];
  let candidates = candidatesByDispatchKey.get(dispatchKey);
  if (!candidates) {
    candidates = listRegisteredTypes().filter(({ pattern: { values, masks } }) =>
      [1, 3].every((offset) => offset >= values.length || (bytes[offset] & masks[offset]) === values[offset]),
    );
    candidatesByDispatchKey.set(dispatchKey, candidates);
  }
  return candidates;
}

export function matchesType({ pattern, type }: RegisteredType, bytes: Uint8Array): boolean {
  return matchesHeader(pattern, bytes) && (!type.matches || type.matches(bytes));
}

/** Identifies a message by its header. Its framing plays no part. */
export function findMessageType(bytes: Uint8Array): RegisteredType | null {
  const candidates = listCandidates(bytes);
  for (let index = 0; index < candidates.length; index++) {
    if (matchesType(candidates[index], bytes)) return candidates[index];
  }
  return null;
}

/** A message whose framing has been checked. */
export type CheckedMessage = Pick<RecognizedMessage, 'bytes' | 'isWellFramed'>;

export function recognizeCheckedMessage({ bytes, isWellFramed }: CheckedMessage): RecognizedMessage {
  const match = findMessageType(bytes);
  return { bytes, isWellFramed, format: match && match.format, type: match && match.type };
}

export function recognizeMessage(bytes: Uint8Array): RecognizedMessage {
  return recognizeCheckedMessage({ bytes, isWellFramed: getFramingProblem(bytes) === null });
}

const ANY_LENGTH: readonly number[] = [];

export function getTypeLengths(type: MessageType | null, bytes: Uint8Array): readonly number[] {
  return type?.lengths ? resolveValue(type.lengths, bytes) : ANY_LENGTH;
}

/**
 * Returns the valid lengths of the message whose F0 is at `offset`, from its header alone: other messages may
 * follow it. The list is empty when the message is not recognised or may have any length.
 */
export function getExpectedLengths(bytes: Uint8Array, offset: number): readonly number[] {
  const message = offset === 0 ? bytes : bytes.subarray(offset);
  return getTypeLengths(findMessageType(message)?.type ?? null, message);
}

/** Returns null for an unverified message, even when its manufacturer's checksum rule is known. */
export function getModel(message: RecognizedMessage): string | null {
  if (getRecognition(message) === 'unverified') return null;
  return message.type?.model ?? message.format?.model ?? null;
}

export function getRecognition({ format, type }: RecognizedMessage): Recognition {
  return type?.recognition ?? format?.recognition ?? 'unverified';
}

export function getEffectKind({ bytes, type }: RecognizedMessage): EffectKind {
  return type ? resolveValue(type.effect, bytes) : 'unknown';
}
