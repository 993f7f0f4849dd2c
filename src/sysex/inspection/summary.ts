export type Recognition = 'published' | 'community' | 'unverified';

/** `none`: the format has no checksum. `unknown`: the checksum layout is not known. */
export type ChecksumResult = 'valid' | 'invalid' | 'none' | 'unknown';

export type BankFamily = 'dx7' | 'four-op';

/** Consecutive patches that are intact voices of one bank family. */
export interface VoiceRun {
  family: BankFamily;
  startIndex: number;
  count: number;
}

/** Facts derived from an entry's messages. They are stored, so that startup and search decode no message. */
export interface SysexSummary {
  model: string | null;
  recognition: Recognition;
  /** Count of all messages, partial ones included. */
  messageCount: number;
  byteCount: number;
  /** Count of messages without F7 or with a data byte above 7F. */
  partialCount: number;
  /** Count of well-framed messages with at least one invalid checksum. */
  badChecksumCount: number;
  /** Count of wrong lengths, wrong byte counts and incomplete dumps. */
  warningCount: number;
  checksum: ChecksumResult;
  patchCount: number;
  /** The instrument's own word for a patch, in the singular: "voice", "program". */
  patchNoun: string;
  /** One line per patch, joined by "\n". The line index is the patchIndex; a nameless patch has an empty line. */
  patchNames: string;
  /** One line per patch, like patchNames, or null when the slots are numbered 1..patchCount. */
  slotLabels: string | null;
  /** The patches that the bank builder can use. */
  voiceRuns: VoiceRun[];
}
