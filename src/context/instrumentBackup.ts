import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { buildBackupRequest } from '@/src/transfer/instrumentBackup/backupRequest';
import type { InstrumentBackup } from '@/src/transfer/instrumentBackup/instrumentBackup';
import { saveInstrumentBackup } from '@/src/workspace/capturedEntries';
import type { Entry } from '@/src/workspace/entities';

import { memoizePerServices, useServices } from './services';
import { useOpenReview } from './transfer';
import { getWorkspace } from './workspace';

export interface BackupSession {
  backup: InstrumentBackup;
  /** Null when nothing is saved. After a failed save it is the entry of the previous attempt. */
  entry: Entry | null;
  hasSaveFailed?: boolean;
  /** The Review whose overwrite warning led to this backup. */
  returnTo?: string;
}

export interface BackupActions {
  /** Opens Review with the requests for what the backup lacks, and saves the result. */
  reviewBackup(session: BackupSession): void;
  saveBackup(session: BackupSession): Promise<void>;
}

const getSessionStore = memoizePerServices(() =>
  createStore<{ session: BackupSession | null }>(() => ({ session: null })),
);

/** Returns the latest instrument backup that has run since launch. */
export function useLatestBackupSession(): BackupSession | null {
  return useStore(getSessionStore(useServices()), (state) => state.session);
}

export function useBackupActions(): BackupActions {
  const services = useServices();
  const openReview = useOpenReview();

  async function saveBackup(session: BackupSession): Promise<void> {
    const changes = await saveInstrumentBackup(getWorkspace(services), session.backup, session.entry).then(
      (entry) => ({ entry, hasSaveFailed: false }),
      (error: unknown) => {
        console.warn(error);
        return { hasSaveFailed: true };
      },
    );
    getSessionStore(services).setState({ session: { ...session, ...changes } });
  }

  return {
    saveBackup,
    reviewBackup: (session) =>
      openReview({
        ...buildBackupRequest(session.backup, (backup) => saveBackup({ ...session, backup })),
        nextScreen: { href: '/instrument-backup-result', label: 'See what arrived' },
      }),
  };
}
