import { createWorkspace } from '@/src/workspace/createWorkspace';
import type { Workspace } from '@/src/workspace/Workspace';
import type { WorkspaceDependencies } from '@/src/workspace/WorkspaceCore';
import { ManualClock } from './clocks/ManualClock';
import { MemoryRecoveryFiles, MemoryStorage, MemoryWriterLock } from './MemoryStorage';
import { nodeCrypto } from './nodeCrypto';

export interface MemoryDependencies extends WorkspaceDependencies {
  storage: MemoryStorage;
  recoveryFiles: MemoryRecoveryFiles;
  writerLock: MemoryWriterLock;
}

/** Opens a workspace under Node. Passing the storage of an earlier workspace simulates a restart. */
export async function openMemoryWorkspace(
  overrides: Partial<MemoryDependencies> = {},
): Promise<MemoryDependencies & { workspace: Workspace }> {
  const dependencies: MemoryDependencies = {
    storage: new MemoryStorage(),
    recoveryFiles: new MemoryRecoveryFiles(),
    writerLock: new MemoryWriterLock(),
    crypto: nodeCrypto,
    clock: new ManualClock(),
    ...overrides,
  };
  const workspace = createWorkspace(dependencies);
  await workspace.open();
  return { ...dependencies, workspace };
}
