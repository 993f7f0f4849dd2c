import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { buildBackupRequest } from '@/src/transfer/instrumentBackup/backupRequest';
import type { InstrumentBackup } from '@/src/transfer/instrumentBackup/instrumentBackup';
import { saveInstrumentBackup } from '@/src/workspace/capturedEntries';
import type { Entry } from '@/src/workspace/entities';

import { memoizePerServices, useServices } from './services';
import { useOpenReview } from './transfer';
import { getWorkspace } from './workspace';

export interface BackupResult {
  backup: InstrumentBackup;
  /** Null when nothing was saved. After a failed save it is the entry of the previous attempt. */
  entry: Entry | null;
  hasSaveFailed: boolean;
}

export interface BackupActions {
  /** Opens Review with the requests for what backup lacks, and saves the result. */
  reviewBackup(backup: InstrumentBackup, earlierEntry: Entry | null): void;
  saveBackup(backup: InstrumentBackup, earlierEntry: Entry | null): Promise<void>;
}

const getResultStore = memoizePerServices(() =>
  createStore<{ result: BackupResult | null }>(() => ({ result: null })),
);

/** Returns the result of the latest instrument backup since launch. */
export function useBackupResult(): BackupResult | null {
  return useStore(getResultStore(useServices()), (state) => state.result);
}

export function useBackupActions(): BackupActions {
  const services = useServices();
  const openReview = useOpenReview();

  async function saveBackup(backup: InstrumentBackup, earlierEntry: Entry | null): Promise<void> {
    const result = await saveInstrumentBackup(getWorkspace(services), backup, earlierEntry).then(
      (entry) => ({ backup, entry, hasSaveFailed: false }),
      (error: unknown) => {
        console.warn(error);
        return { backup, entry: earlierEntry, hasSaveFailed: true };
      },
    );
    getResultStore(services).setState({ result });
  }

  return {
    saveBackup,
    reviewBackup: (backup, earlierEntry) =>
      openReview({
        ...buildBackupRequest(backup, (finishedBackup) => saveBackup(finishedBackup, earlierEntry)),
        nextScreen: { href: '/instrument-backup-result', label: 'See what arrived' },
      }),
  };
}
