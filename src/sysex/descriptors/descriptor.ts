import type { PayloadCodec } from '../codecs/PayloadCodec';
import type { BankFamily, Recognition } from '../inspection/summary';
import type { InstrumentDefinition } from './instrumentDescriptor';

/** A constant, or a function of the message. The function must accept truncated and corrupt messages. */
export type PerMessage<Value> = Value | ((bytes: Uint8Array) => Value);

export function resolveValue<Value>(value: PerMessage<Value>, bytes: Uint8Array): Value {
  return typeof value === 'function' ? (value as (bytes: Uint8Array) => Value)(bytes) : value;
}

/** The pause that the instrument needs after a message. */
export interface Gap {
  ms: number;
  source: 'documented' | 'suggested';
}

/** What a message does to the instrument that receives it. `none`: a status reply or a selector. */
export type EffectKind = 'stored' | 'edit-buffer' | 'settings' | 'request' | 'none' | 'unknown';

export interface Payload {
  offset: number;
  /** Omitted when each message byte is one data byte. */
  codec?: PayloadCodec;
}

export interface ChecksumAlgorithm {
  /** Shown in the Inspector: "Yamaha", "Roland", "Sum". */
  label: string;
  /** Width of the stored value; the high 7 bits come first. Default 1. */
  byteLength?: 1 | 2;
  /** A stored value that the instrument accepts for any data. */
  wildcardValue?: number;
  /** Called only on ranges whose bytes are all below 0x80. `end` is exclusive. */
  compute(bytes: Uint8Array, start: number, end: number): number;
}

/** The checksum covers message bytes `start` to `end - 1` and is stored at `end`. */
export interface ChecksumRange {
  start: number;
  end: number;
}

export interface ChecksumLayout {
  algorithm: ChecksumAlgorithm;
  /** A number is the start of one range whose checksum precedes F7. List a nested range before the outer one. */
  ranges: number | PerMessage<readonly ChecksumRange[]>;
}

export interface NameCharset {
  /** The character of each code, indexed by `code & codeMask`. Codes past the end are spaces. */
  glyphs: string;
  /** Bits outside the mask are ignored by reads and preserved by writes. Default 0x7F. */
  codeMask?: number;
  endsAtNul?: boolean;
  /** The inclusive code range that a rename may write. Default: all of `glyphs`. */
  writableCodes?: readonly [number, number];
  /** Restricts a rename to these characters. */
  writableCharacters?: string;
  /** Default: the code of a space. */
  paddingCode?: number;
}

export interface NameField {
  /** Offset in the patch data. */
  offset: number;
  length: number;
  charset: NameCharset;
  /** The most characters that a rename may write; 0 disables renaming. Default: `length`. */
  writableLength?: number;
}

export interface FieldInfo {
  name: string;
  /** The inclusive range of documented values of the whole byte. */
  range?: readonly [number, number];
}

export interface FmVoiceForm {
  family: BankFamily;
  /** Returns the 128 bytes of a bank slot. */
  pack(data: Uint8Array): Uint8Array;
  /** Returns one byte per parameter: VCED, followed for a 4-operator voice by ACED. */
  unpack(data: Uint8Array): Uint8Array;
}

/** The input of a patch conversion. */
export interface PatchContent {
  /** Decoded patch data, name included. */
  data: Uint8Array;
  /** All messages of the patch's dump. They must not be modified. */
  messages: readonly Uint8Array[];
  slotIndex: number | null;
}

/**
 * One layout of decoded patch data. The conversions return framed messages with any value in their
 * checksum bytes: generic code then copies the source's device channel and computes the checksums.
 */
export interface PatchKind {
  /** The instrument's own word, in the singular: "voice", "program", "performance". */
  noun: string;
  /** Kinds with one soundType have comparable sound bytes. Default: the format's id and the noun. */
  soundType?: string;
  name?: NameField;
  /** Returns the slot as the panel shows it. Default: `slotIndex + 1`. */
  formatSlot?(slotIndex: number): string;
  /** Returns the bytes that define the sound. Default: the data with the name's bits cleared. */
  getSoundBytes?(data: Uint8Array): Uint8Array;
  /** Not needed for a single patch whose messages already address the edit buffer. */
  buildEditBuffer?(patch: PatchContent): Uint8Array[];
  /** Builds a dump of one patch out of a bank. Default: buildEditBuffer. */
  buildSingle?(patch: PatchContent): Uint8Array[];
  getField?(dataOffset: number): FieldInfo | null;
  /** Present when the patch holds a DX7 or 4-operator voice. */
  fmVoice?: FmVoiceForm;
}

/** Patches of equal size inside one message. */
export interface PatchRecords {
  kind: PatchKind;
  /** Decoded length of one record. */
  length: number;
  /** Default 1. */
  count?: number;
  /** Offset of the first record in the decoded payload. Default 0. */
  dataOffset?: number;
  /** For records that are separate packets: the distance between their payloads, in message bytes. */
  packetStride?: number;
}

/** A 14-bit length field, high 7 bits first. */
export interface ByteCountField {
  offset: PerMessage<number>;
  /** The message length minus the correct count. */
  overhead: number;
  /** A wrong count that the manufacturer's manual prints, accepted without a warning. */
  toleratedValue?: number;
}

export interface MessageType {
  /**
   * Leading bytes in upper-case hexadecimal; a lower-case letter matches any nibble: "F0 43 0n 09".
   * The matching type with the most fixed nibbles wins, so a short header serves as a fallback.
   */
  header: string;
  /** A further condition, such as an address range. Among equal headers, the first type whose condition holds wins. */
  matches?(bytes: Uint8Array): boolean;
  /** In a musician's words: "32-voice bank". */
  label: PerMessage<string>;
  effect: PerMessage<EffectKind>;
  /** Valid lengths, F0 and F7 included; omitted or empty for any. A function may read only the header. */
  lengths?: PerMessage<readonly number[]>;
  byteCount?: ByteCountField;
  /** Omitted when the message has no checksum. */
  checksum?: ChecksumLayout | 'unknown';
  /** Required by `records` and by a DumpPart with `dataLength`. */
  payload?: Payload;
  records?: PerMessage<readonly PatchRecords[]>;
  /** Returns the first stored slot that the message addresses. It applies to the message's whole dump. */
  getSlotIndex?(bytes: Uint8Array): number | null;
  /** True when the message chooses the bank that receives the dumps after it. */
  selectsBank?: boolean;
  /** Remarks that the Inspector shows. */
  notes?: PerMessage<readonly string[]>;
  /** Marks data that a volca fm accepts. */
  volcaForm?: 'voice' | 'bank';

  // Overrides of the format's values.
  model?: string;
  recognition?: Recognition;
  gap?: Gap;
  device?: DeviceField | null;
  formatByteOffset?: number;
}

export interface DumpPart {
  /** Alternatives for this position. */
  types: readonly MessageType[];
  /** The name under which the part is reported when absent. Omitted for an optional part. */
  requiredAs?: string;
  /** `opens`: always the first message of its dump. `closes`: always the last. */
  boundary?: 'opens' | 'closes';
  /** Count of decoded payload bytes that the part adds to the layout's patch. An absent part reads as zeros. */
  dataLength?: PerMessage<number>;
}

/**
 * A dump of several messages. Consecutive parts join in any order, until a part repeats, a boundary is
 * reached, or the slot or device channel changes. A message type belongs to one layout at most.
 */
export interface DumpLayout {
  label: string;
  parts: readonly DumpPart[];
  /** The patch whose data is that of the parts, concatenated in the order of `parts`. */
  patch?: PatchKind;
  /** True when one part selects the target of all: if it writes stored memory, so do the others. */
  hasSharedTarget?: boolean;
}

/** The bits that address one unit. The channel is their value + 1. */
export interface DeviceField {
  offset: number;
  /** 0x0F for a nibble, 0x7F for a whole byte. */
  mask: number;
  /** Default 16. A value past it, such as a broadcast ID, has no channel. */
  channelCount?: number;
}

export interface RecognizedMessage {
  bytes: Uint8Array;
  /** True when the message starts with F0, ends with F7 and has no other byte above 7F. */
  isWellFramed: boolean;
  format: SysexFormat | null;
  type: MessageType | null;
}

/** A run of patch data inside one message. */
export interface PatchSegment {
  /** Index in the whole message list, or -1 for absent data, which reads as zeros. */
  messageIndex: number;
  payload: Payload;
  dataOffset: number;
  length: number;
}

export interface PatchLocation {
  kind: PatchKind;
  /** Null for the edit buffer. */
  slotIndex: number | null;
  /** The patch data is the concatenation of the segments. */
  segments: readonly PatchSegment[];
  /** True when required data is absent. The patch is then listed only if its name is present. */
  isIncomplete?: boolean;
}

/** Consecutive messages that the instrument treats as one unit. */
export interface Dump {
  label: string;
  startIndex: number;
  messageCount: number;
  missingBlocks: readonly string[];
  patches: readonly PatchLocation[];
  /** Overrides the effect of each message. */
  effect?: EffectKind;
}

export interface SysexFormat {
  /** Unique, in kebab case: "yamaha-dx7". */
  id: string;
  manufacturer: string;
  /** The badge text: "DX7". */
  model: string;
  recognition: Recognition;
  /** True when the layout is published and only the community documents the name position. */
  hasCommunityNames?: boolean;
  /** False when no dump from a real instrument was available to check the layout. */
  isCheckedOnRealDump: boolean;
  sources: readonly string[];
  gap: Gap;
  device?: DeviceField;
  /** Offset of the format, function or command byte. */
  formatByteOffset?: number;
  messageTypes: readonly MessageType[];
  dumpLayouts?: readonly DumpLayout[];
  /**
   * Groups messages that no DumpLayout can describe, such as an address map. `messages[startIndex]` is of
   * this format. Returns null to apply `dumpLayouts` and `records`.
   */
  groupDump?(messages: readonly RecognizedMessage[], startIndex: number): Dump | null;
  /** The kinds that `groupDump` or a `records` function yields, for the list of capabilities. */
  patchKinds?: readonly PatchKind[];
  /** Default: one instrument named after `model`, without requests. */
  instruments?: readonly InstrumentDefinition[];
}
