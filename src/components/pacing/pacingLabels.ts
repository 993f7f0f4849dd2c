import { formatInteger } from '@/src/sysex/quantities';
import { findPacingPreset, type PacingPreset, type PacingSettings } from '@/src/transfer/pacing';

/** A preset describes the cable, so it is independent of the gap. */
export function findCablePreset(settings: PacingSettings): PacingPreset | undefined {
  return findPacingPreset({ ...settings, gapMs: null });
}

export function describeProfile(settings: PacingSettings): string {
  const { gapMs, chunkBytes, bytesPerSecond } = settings;
  return [
    findCablePreset(settings)?.label ?? 'Custom',
    bytesPerSecond === null ? 'no speed limit' : `${formatInteger(bytesPerSecond)} B/s`,
    chunkBytes !== null && `chunks of ${formatInteger(chunkBytes)} B`,
    gapMs !== null && `gap ${formatInteger(gapMs)} ms`,
  ]
    .filter(Boolean)
    .join(' · ');
}
