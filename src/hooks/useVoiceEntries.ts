import { useWorkspaceState } from '@/src/context/workspace';
import type { BankFamily } from '@/src/sysex/inspection/summary';
import { listVoiceEntries } from '@/src/workspace/banks/searchVoices';
import type { Entry } from '@/src/workspace/entities';

/** Returns the entries with voices of `family`. The list keeps its identity, and so its search cache. */
export function useVoiceEntries(family: BankFamily): readonly Entry[] {
  const entries = useWorkspaceState((state) => state.entries);
  return listVoiceEntries(entries, family);
}
