import type { Gap, MessageType } from './descriptor';

/** How to recognise the reply to a request, and its end. */
export interface ExpectedReply {
  /** A message belongs to the reply when it matches one of these patterns (see MessageType.header). */
  headers: readonly string[];
  /** The reply is complete after this count of matching messages. */
  messageCount: number;
}

export type RequestStep =
  | { kind: 'sysex'; bytes: Uint8Array; reply: ExpectedReply | null }
  /** Selects a stored patch on the request's channel, which discards an unsaved edit. */
  | { kind: 'program-change'; program: number; gap: Gap };

export interface RequestParameters {
  /** 1-based. Ignored by a preset without a channel field. */
  channel: number;
  /** 0-based. Ignored by a preset without a slot field. */
  slotIndex: number;
}

export interface ChannelField {
  /** As the instrument's panel calls it: "MIDI channel", "Device ID". */
  label: string;
  count: number;
  defaultChannel: number;
}

export interface SlotField {
  /** "Program", "Bank". */
  label: string;
  count: number;
  formatSlot(slotIndex: number): string;
  /** Count of patches that one request returns, when a slot of this field is a bank. Default 1. */
  patchesPerSlot?: number;
}

export interface RequestPreset {
  /** Unique within the instrument. */
  id: string;
  /** What the instrument replies with: "Current voice". */
  label: string;
  channel?: ChannelField;
  slots?: SlotField;
  /** The pause after each SysEx step. */
  gap: Gap;
  buildSteps(parameters: RequestParameters): RequestStep[];
  /** A sent dump that contains a message of this type can be read back with this preset. */
  readsBack?: MessageType;
  /** A further condition on the messages of that dump. */
  canReadBack?(dumpMessages: readonly Uint8Array[]): boolean;
  /**
   * For an instrument that answers with an edit-buffer dump: rewrites the reply so that it addresses
   * `slotIndex`, message for message. Generic code computes the checksums; call it through convertToStoredForm.
   */
  buildStoredForm?(reply: readonly Uint8Array[], slotIndex: number): Uint8Array[];
}

export interface FormatCapabilities {
  hasPatchNames: boolean;
  hasChecksum: boolean;
  hasDeviceChannel: boolean;
  canExtract: boolean;
  canRename: boolean;
  canConvertToEditBuffer: boolean;
  canFindDuplicates: boolean;
}

export interface InstrumentDefinition {
  /** Unique across formats, in kebab case: "yamaha-tx81z". */
  id: string;
  /** Without the manufacturer: "TX81Z". */
  name: string;
  /** What to set on the instrument before it exchanges dumps. */
  setupSteps?: readonly string[];
  /** How to start a dump from the panel, for an instrument that answers no request. */
  panelSteps?: readonly string[];
  requests?: readonly RequestPreset[];
  /** The presets that together read every stored patch. Each runs once per slot, or once if it has no slots. */
  backup?: readonly RequestPreset[];
  /** The stored data that `backup` does not read, in the user's words: "combinations and sequences". */
  backupOmits?: string;
  /** The capabilities in which this instrument differs from its format. */
  capabilities?: Partial<FormatCapabilities>;
}

export const MIDI_CHANNEL_FIELD: ChannelField = { label: 'MIDI channel', count: 16, defaultChannel: 1 };
