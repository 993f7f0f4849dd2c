import { formatNoteName } from '@/src/sysex/fm/noteNames';
import { CHORD_INTERVALS, listActionNotes, type AuditionAction } from '@/src/transfer/audition';

interface AuditionForm {
  actionType: AuditionAction['type'];
  channel: number;
  note: number;
  program: number;
}

export const INITIAL_AUDITION_FORM: AuditionForm = { actionType: 'note', channel: 1, note: 60, program: 0 };

export function getMaximumNote(actionType: AuditionAction['type']): number {
  return actionType === 'chord' ? 127 - Math.max(...CHORD_INTERVALS) : 127;
}

export function getFormAction({ actionType: type, note, program }: AuditionForm): AuditionAction {
  if (type === 'program') return { type, program };
  return type === 'allNotesOff' ? { type } : { type, note: Math.min(note, getMaximumNote(type)) };
}

export function describeAction(action: AuditionAction, channel: number): { title: string; detail: string } {
  const suffix = `on channel ${channel}`;
  switch (action.type) {
    case 'program':
      return {
        title: `Program change ${action.program} ${suffix}`,
        detail: `Selects the sound that most instruments number ${action.program + 1}. Unsaved edits on the instrument are lost.`,
      };
    case 'allNotesOff':
      return { title: `All Notes Off ${suffix}`, detail: 'Silences hanging notes.' };
    default:
      return {
        title: `${listActionNotes(action).map(formatNoteName).join(' ')} ${suffix}`,
        detail: 'Plays for one second, then releases.',
      };
  }
}
