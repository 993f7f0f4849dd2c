import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { setUnloadGuard } from '@/src/services/unloadGuard';
import type { Instrument } from '@/src/sysex/instruments/instruments';
import { buildBackupRequest } from '@/src/transfer/instrumentBackup/backupRequest';
import {
  loadInstrumentBackup,
  saveInstrumentBackup,
  type SavedInstrumentBackup,
} from '@/src/workspace/instrumentBackups';
import { memoizePerServices, useServices } from './services';
import { useOpenReview } from './transfer';
import { getWorkspace, useEntry, useWorkspace } from './workspace';

export interface BackupSession extends SavedInstrumentBackup {
  /** entryId is then that of the previous attempt. */
  hasSaveFailed?: boolean;
}

interface InstrumentBackupActions {
  /** Opens Review with the requests for what the backup lacks, and saves the result. */
  reviewBackup(session: BackupSession): void;
  saveBackup(session: BackupSession): Promise<void>;
}

/** The latest backup of each instrument since launch. */
const getSessionStore = memoizePerServices(() =>
  createStore<ReadonlyMap<Instrument, BackupSession>>(() => new Map()),
);

/** Returns the latest backup of instrument: undefined while it loads, null without one or once its entry is deleted. */
export function useLatestBackupSession(instrument: Instrument): BackupSession | null | undefined {
  const workspace = useWorkspace();
  const recentSession = useStore(getSessionStore(useServices()), (sessions) => sessions.get(instrument));
  const stored = useAsyncValue(instrument, () => loadInstrumentBackup(workspace, instrument));
  const session: BackupSession | null | undefined =
    recentSession ?? (stored.status === 'ready' ? stored.value : undefined);
  const entry = useEntry(session?.entryId);
  return session?.entryId && !entry && !session.hasSaveFailed ? null : session;
}

export function useInstrumentBackupActions(): InstrumentBackupActions {
  const services = useServices();
  const openReview = useOpenReview();

  async function saveBackup(session: BackupSession): Promise<void> {
    const { instrument } = session.backup;
    const changes = await saveInstrumentBackup(
      getWorkspace(services),
      session,
      services.clock.getDate(),
    ).then(
      (entryId) => ({ entryId, hasSaveFailed: false }),
      (error: unknown) => {
        console.warn(`Saving the backup of ${instrument.id} failed`, error);
        return { hasSaveFailed: true };
      },
    );
    setUnloadGuard(`backup of ${instrument.id}`, changes.hasSaveFailed);
    getSessionStore(services).setState(
      (sessions) => new Map(sessions).set(instrument, { ...session, ...changes }),
      true,
    );
  }

  return {
    saveBackup,
    reviewBackup: (session) =>
      openReview({
        ...buildBackupRequest(session.backup, (backup) => saveBackup({ ...session, backup })),
        nextScreen: {
          href: `/instrument-backup-result?instrumentId=${session.backup.instrument.id}`,
          label: 'See what arrived',
        },
      }),
  };
}
