import { VCED_LENGTH } from '../formats/yamaha/fourOpVoice';
import type { Inspection } from '../inspection/inspection';
import { readSegments } from './patchData';

/** Unpacked parameters, one per byte, in the order of the single-voice messages. Values are not clamped. */
type VoiceParameters =
  | { family: 'dx7'; vced: Uint8Array }
  /** `aced` is all zeros for a voice without additional data. */
  | { family: 'four-op'; vced: Uint8Array; aced: Uint8Array };

/** Returns null unless the patch is an intact DX7 or 4-operator voice. */
export function getVoiceParameters(inspection: Inspection, patchIndex: number): VoiceParameters | null {
  const { location, capabilities } = inspection.patches[patchIndex];
  const form = location.kind.fmVoice;
  if (!form || !capabilities.canCompare) return null;
  const values = form.unpack(readSegments(inspection.messages, location.segments));
  if (form.family === 'dx7') return { family: 'dx7', vced: values };
  return { family: 'four-op', vced: values.subarray(0, VCED_LENGTH), aced: values.subarray(VCED_LENGTH) };
}
