import { useRunTask } from '@/src/context/foregroundTask';
import { useWorkspace } from '@/src/context/workspace';
import { loadDraftVoices, type LoadedVoices, type VoiceReference } from '@/src/workspace/banks/loadVoices';

/** The returned function resolves to undefined after a failure, which it reports, or a cancellation. */
export function useLoadVoices(): (
  references: readonly VoiceReference[],
) => Promise<LoadedVoices | undefined> {
  const workspace = useWorkspace();
  const runTask = useRunTask();
  return (references) =>
    runTask(
      { title: 'Reading voices', failureMessage: 'The voices could not be read. The bank is unchanged.' },
      (task) => loadDraftVoices(workspace, references, task),
    );
}
