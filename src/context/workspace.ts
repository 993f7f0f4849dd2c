import { useStore } from 'zustand';
import { useAsyncValue, type AsyncValue } from '@/src/hooks/useAsyncValue';
import { createWorkspace } from '@/src/workspace/createWorkspace';
import type { Entry, Message } from '@/src/workspace/entities';
import type { Workspace, WorkspaceState } from '@/src/workspace/Workspace';
import { memoizePerServices, useServices } from './services';

export const getWorkspace = memoizePerServices(createWorkspace);

export function useWorkspace(): Workspace {
  return getWorkspace(useServices());
}

/** selectValue must return a value of the state or a primitive: a new object would render without end. */
export function useWorkspaceState<Value>(selectValue: (state: WorkspaceState) => Value): Value {
  return useStore(useWorkspace().store, selectValue);
}

export function useEntry(entryId: string | null | undefined): Entry | undefined {
  return useWorkspaceState(({ entriesById }) => entriesById.get(entryId ?? ''));
}

/** An edit of the entry's name, notes, tags or stars does not load the messages again. */
export function useEntryMessages(entryId: string): AsyncValue<Message[]> {
  const workspace = useWorkspace();
  const contentHash = useWorkspaceState(({ entriesById }) => entriesById.get(entryId)?.contentHash);
  return useAsyncValue(`${entryId} ${contentHash}`, () => workspace.loadMessages(entryId));
}
