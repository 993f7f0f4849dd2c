import { useWorkspaceState } from '@/src/context/workspace';
import type { SendSet } from '@/src/workspace/entities';

export function useSendSet(setId: string): SendSet | undefined {
  return useWorkspaceState(({ sendSets }) => sendSets.find(({ id }) => id === setId));
}
