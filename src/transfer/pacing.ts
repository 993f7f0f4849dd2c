import type { MidiCapabilities } from '@/src/midi/MidiTransport';
import type { Gap } from '@/src/sysex/descriptors/descriptor';
import { MAX_CHUNK_BYTES, type GapSource, type PacingProfile, type PortPacing } from './types';

/** A DIN cable carries 31,250 bits per second, at ten bits per byte. */
export const DIN_BYTES_PER_SECOND = 3125;
export const DEFAULT_CHUNK_BYTES = 255;
const MAX_FILE_PAUSE_MS = 5000;

/** USB carries SysEx in groups of three bytes, and some interfaces lose a chunk's incomplete last group. */
const USB_GROUP_BYTES = 3;

export type PacingSettings = Omit<PacingProfile, 'destinationName'>;

interface PacingPreset {
  id: 'standard' | 'slow' | 'usb';
  label: string;
  description: string;
  settings: PacingSettings;
}

/** Also applies to a destination without a profile. */
export const STANDARD_PACING: PacingSettings = {
  gapMs: null,
  chunkBytes: null,
  bytesPerSecond: DIN_BYTES_PER_SECOND,
};

// No preset sets a gap: a profile's gap would also replace a longer one that a format requires.
export const SLOW_PACING: PacingSettings = { gapMs: null, chunkBytes: 48, bytesPerSecond: 1500 };

export const PACING_PRESETS: readonly PacingPreset[] = [
  {
    id: 'standard',
    label: 'Standard cable',
    description: 'The speed of a five-pin MIDI cable. Right for most instruments.',
    settings: STANDARD_PACING,
  },
  {
    id: 'slow',
    label: 'Slow or cheap cable',
    description: 'Half speed in small pieces, for an interface that loses bytes.',
    settings: SLOW_PACING,
  },
  {
    id: 'usb',
    label: 'USB',
    description: 'No speed limit, for an instrument with its own USB socket or another app.',
    settings: { gapMs: null, chunkBytes: null, bytesPerSecond: null },
  },
];

export function arePacingSettingsEqual(first: PacingSettings, second: PacingSettings): boolean {
  return (
    first.gapMs === second.gapMs &&
    first.chunkBytes === second.chunkBytes &&
    first.bytesPerSecond === second.bytesPerSecond
  );
}

/** A preset describes the cable, so it matches whatever the gap is. */
export function findPacingPreset(settings: PacingSettings): PacingPreset | undefined {
  return PACING_PRESETS.find((preset) =>
    arePacingSettingsEqual(preset.settings, { ...settings, gapMs: null }),
  );
}

export function findPacingProfile(
  profiles: readonly PacingProfile[],
  destinationName: string | undefined,
): PacingProfile | undefined {
  return profiles.find((profile) => profile.destinationName === destinationName);
}

/** Returns the speed and chunk size in effect for a destination. profile is undefined when it has none. */
export function resolvePacing(
  profile: PacingSettings | undefined,
  capabilities: MidiCapabilities,
): PortPacing {
  const { chunkBytes, bytesPerSecond } = profile ?? STANDARD_PACING;
  const groupCount = Math.max(1, Math.floor((chunkBytes ?? DEFAULT_CHUNK_BYTES) / USB_GROUP_BYTES));
  return {
    bytesPerSecond,
    chunkBytes: capabilities.supportsFragments ? groupCount * USB_GROUP_BYTES : null,
    source: profile ? 'profile' : 'default',
  };
}

/** Returns the chunk size for one message. Only the default size grows to meet maxChunksPerMessage. */
export function resolveChunkBytes(
  messageLength: number,
  profile: PacingSettings | undefined,
  capabilities: MidiCapabilities,
): number {
  const { chunkBytes } = resolvePacing(profile, capabilities);
  if (chunkBytes === null) return messageLength;
  if (capabilities.maxChunksPerMessage === null || typeof profile?.chunkBytes === 'number') return chunkBytes;
  const groupCount = Math.ceil(messageLength / capabilities.maxChunksPerMessage / USB_GROUP_BYTES);
  return Math.min(MAX_CHUNK_BYTES, Math.max(chunkBytes, groupCount * USB_GROUP_BYTES));
}

export interface ResolvedGap {
  gapMs: number;
  gapSource: GapSource;
}

/** Returns the profile's gap if it is set, or else the longer of the format's gap and the file's pause. */
export function resolveGap(
  profile: PacingSettings | undefined,
  formatGap: Gap,
  pauseAfterMs: number | null = null,
): ResolvedGap {
  if (typeof profile?.gapMs === 'number') return { gapMs: profile.gapMs, gapSource: 'profile' };
  const filePauseMs = Math.min(Math.round(pauseAfterMs ?? 0), MAX_FILE_PAUSE_MS);
  return filePauseMs > formatGap.ms
    ? { gapMs: filePauseMs, gapSource: 'file' }
    : { gapMs: formatGap.ms, gapSource: formatGap.source };
}

export function computeWireTimeMs(byteCount: number, bytesPerSecond: number | null): number {
  return bytesPerSecond === null ? 0 : (byteCount * 1000) / bytesPerSecond;
}
