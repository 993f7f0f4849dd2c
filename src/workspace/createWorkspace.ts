import { createBackupActions } from './backup/backupActions';
import { createEntryActions } from './entryActions';
import { createReceiptActions } from './receiptActions';
import { createRecordActions } from './recordActions';
import { createStorageActions } from './storageActions';
import type { Workspace } from './Workspace';
import { WorkspaceCore, type WorkspaceDependencies } from './WorkspaceCore';

/** Creates a workspace in the `loading` status. Call open() before any other method. */
export function createWorkspace(dependencies: WorkspaceDependencies): Workspace {
  const core = new WorkspaceCore(dependencies);
  return {
    store: core.store,
    ...createEntryActions(core),
    ...createRecordActions(core),
    ...createReceiptActions(core),
    ...createStorageActions(core),
    ...createBackupActions(core),
  };
}
