import type {
  DumpLayout,
  Gap,
  MessageType,
  NameCharset,
  NameField,
} from '@/src/sysex/descriptors/descriptor';
import { ASCII_CHARSET } from '@/src/sysex/patches/names';

export const NUL_TERMINATED_CHARSET: NameCharset = { ...ASCII_CHARSET, endsAtNul: true, paddingCode: 0 };

export function createAsciiName(offset: number, length: number): NameField {
  return { offset, length, charset: ASCII_CHARSET };
}

export function createSuggestedGap(ms: number): Gap {
  return { ms, source: 'suggested' };
}

/** The gap of a family for which no source gives a value. */
export const DEFAULT_GAP = createSuggestedGap(100);

/** Creates the type of a known model's messages whose layout is not known. */
export function createFallbackType(header: string): MessageType {
  return {
    header,
    label: 'Other message',
    effect: 'unknown',
    checksum: 'unknown',
    recognition: 'unverified',
  };
}

/** Groups an edit-buffer dump with the write command that stores it, if one follows. */
export function createWriteLayout(
  patchTitle: string,
  patch: MessageType,
  writeCommand: MessageType,
): DumpLayout {
  return {
    label: `${patchTitle} with write command`,
    parts: [
      { types: [patch], boundary: 'opens' },
      { types: [writeCommand], boundary: 'closes' },
    ],
  };
}
