import type { EffectKind, Gap, PatchLocation, RecognizedMessage } from '../descriptors/descriptor';
import type { ChecksumResult, Recognition } from './summary';

export interface MessageEffect {
  kind: EffectKind;
  /** The stored slots that the message replaces, as the panel shows them; empty when they are not known. */
  slotLabels: readonly string[];
  /** The noun of those slots, in the singular. */
  patchNoun: string | null;
  /** For users: "Replaces stored voices 1–32". */
  description: string;
}

export interface MessageWarning {
  code: 'framing' | 'length' | 'byte-count' | 'checksum' | 'incomplete-dump';
  /** For users. */
  text: string;
  /** The message byte at fault, when there is one. */
  byteOffset: number | null;
}

/** One checksum: it covers message bytes `start` to `end - 1` and is stored at `end`. */
export interface ChecksumCheck {
  start: number;
  end: number;
  storedValue: number;
  expectedValue: number;
  isValid: boolean;
}

export interface InspectedMessage extends RecognizedMessage {
  /** Hexadecimal bytes: "43", "00 20 29". Null when the message is too short to have an ID. */
  manufacturerId: string | null;
  manufacturerName: string | null;
  model: string | null;
  /** "32-voice bank", or "Unknown message". */
  label: string;
  recognition: Recognition;
  formatByte: number | null;
  /** 1-based. Null when the format has none or the message addresses every device. */
  deviceChannel: number | null;
  /** The highest channel that setDeviceChannel can write; 0 when the message has no device field. */
  deviceChannelCount: number;
  /** Empty when any length is valid. */
  expectedLengths: readonly number[];
  /** A message with invalid framing is not verified: its result is `unknown` or `none`. */
  checksum: ChecksumResult;
  /** For users: "Yamaha, bytes 0x0006–0x1005". Null without a known layout. */
  checksumLayout: string | null;
  checksumChecks: readonly ChecksumCheck[];
  warnings: readonly MessageWarning[];
  notes: readonly string[];
  isVolcaCompatible: boolean;
  effect: MessageEffect;
  /** The pause after this message. Unknown formats get a suggested default. */
  gap: Gap;
  dumpIndex: number;
  /** The patches that have data in this message. */
  patchIndexes: readonly number[];
}

export interface InspectedDump {
  label: string;
  model: string | null;
  startIndex: number;
  messageCount: number;
  /** Names of the required messages that are absent. */
  missingBlocks: readonly string[];
  firstPatchIndex: number;
  patchCount: number;
}

export interface PatchCapabilities {
  canExtract: boolean;
  canRename: boolean;
  canConvertToEditBuffer: boolean;
  /** True when getSound returns a sound. */
  canCompare: boolean;
}

export interface InspectedPatch {
  /** Null when the format has no name field; "" for a blank name. */
  name: string | null;
  noun: string;
  model: string;
  /** `community` when only the community documents the name position. */
  nameRecognition: Recognition;
  /** 0-based stored slot; null for the edit buffer. */
  slot: number | null;
  /** The slot as the panel shows it. A patch without a slot has its 1-based position in the entry. */
  slotLabel: string;
  /** The message that holds the name, or else the start of the data. */
  messageIndex: number;
  dumpIndex: number;
  /** Only patches of one soundType can have the same sound. */
  soundType: string;
  capabilities: PatchCapabilities;
  location: PatchLocation;
}

/** Every message belongs to exactly one dump, and dumps and patches are in message order. */
export interface Inspection {
  messages: readonly InspectedMessage[];
  dumps: readonly InspectedDump[];
  patches: readonly InspectedPatch[];
}
