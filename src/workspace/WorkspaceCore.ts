import { createStore } from 'zustand/vanilla';
import { EMPTY_WORKSPACE_DATA, type ContentReference, type Entry, type WorkspaceData } from './entities';
import { CacheStore } from './storage/CacheStore';
import { ContentStore, PACK_STORE_NAMES } from './storage/ContentStore';
import { DataStore } from './storage/DataStore';
import { applyDeletions } from './storage/deletions';
import { getErrorMessage } from './storage/errors';
import { collectLiveHashes } from './storage/liveHashes';
import { recoverEntries } from './storage/recoverEntries';
import { SerialQueue } from './storage/SerialQueue';
import { ValueStore, type ValueStoreDependencies } from './storage/ValueStore';
import type { WriterLock } from './storageInterfaces';
import type { WorkspaceState } from './Workspace';

const CLEANUP_DELAY_MS = 10_000;

export interface WorkspaceDependencies extends ValueStoreDependencies {
  writerLock: WriterLock;
}

function indexEntries(entries: readonly Entry[]): Map<string, Entry> {
  const entriesById = new Map<string, Entry>();
  entries.forEach((entry) => entriesById.set(entry.id, entry));
  return entriesById;
}

/** Owns the in-memory state, and orders commits, cleanup and the use of stored content. */
export class WorkspaceCore {
  readonly store = createStore<WorkspaceState>(() => ({
    ...EMPTY_WORKSPACE_DATA,
    status: 'loading',
    entriesById: new Map(),
    openFailure: null,
    isSaving: false,
    writeError: null,
    recoveryNotice: null,
    previousWorkspace: null,
  }));
  readonly dependencies: WorkspaceDependencies;
  readonly caches: CacheStore;
  readonly content: ContentStore;
  readonly data: DataStore;
  /** Orders commits and cleanup. */
  private readonly queue = new SerialQueue();
  private readonly pins = new Set<readonly ContentReference[]>();
  private contentUserCount = 0;
  private runningCleanup: Promise<unknown> = Promise.resolve();
  private cancelCleanupTimer: (() => void) | null = null;
  private resetCount = 0;
  private pendingSaveCount = 0;

  constructor(dependencies: WorkspaceDependencies) {
    const onReset = (): void => {
      this.resetCount++;
      this.data.isRecoveryPending = true;
      this.addToRecoveryNotice(0);
      this.scheduleCleanup();
    };
    this.dependencies = dependencies;
    const values = new ValueStore(dependencies);
    this.caches = new CacheStore(values);
    this.content = new ContentStore(values, dependencies.crypto, onReset);
    this.data = new DataStore(values, dependencies.crypto, dependencies.clock, onReset);
  }

  createId(): string {
    return this.dependencies.crypto.createUuid();
  }

  getTimestamp(): string {
    return this.dependencies.clock.getDate().toISOString();
  }

  /** Throws until the workspace is open, since a commit of the initial state would replace the stored one. */
  getState(): WorkspaceState {
    const state = this.store.getState();
    if (state.status !== 'ready') throw new Error(`Workspace status must be ready, is ${state.status}`);
    return state;
  }

  setState(changes: Partial<WorkspaceState>): void {
    const { entries } = changes;
    const hasNewEntries = entries && entries !== this.store.getState().entries;
    this.store.setState(hasNewEntries ? { ...changes, entriesById: indexEntries(entries) } : changes);
  }

  /** Changes the state at once, and resolves after the attempt to store it. */
  async updateData(getChanges: (state: WorkspaceState) => Partial<WorkspaceData>): Promise<void> {
    this.setState(getChanges(this.getState()));
    await this.saveState();
  }

  /** Runs operation while no cleanup does. Content that it adds must be in the state by the time it resolves. */
  async withContent<Result>(operation: () => Promise<Result>): Promise<Result> {
    this.getState();
    this.contentUserCount++;
    try {
      await this.runningCleanup;
      return await operation();
    } catch (error) {
      this.scheduleCleanup();
      throw error;
    } finally {
      this.contentUserCount--;
    }
  }

  /** Keeps the content of references stored until the returned function is called. */
  pinContent(references: readonly ContentReference[]): () => void {
    this.pins.add(references);
    return () => {
      this.pins.delete(references);
      this.scheduleCleanup();
    };
  }

  /** Resolves to whether the state is stored. After a failure it frees what it can and tries once more. */
  saveState(): Promise<boolean> {
    if (this.pendingSaveCount++ === 0) this.setState({ isSaving: true });
    return this.queue.enqueue(async () => {
      try {
        await this.commitState().catch(async () => {
          await this.reclaimSpace();
          await this.commitState();
        });
        this.scheduleCleanup();
        return true;
      } catch (error) {
        this.setState({ writeError: getErrorMessage(error) });
        return false;
      } finally {
        if (--this.pendingSaveCount === 0) this.setState({ isSaving: false });
      }
    });
  }

  /** Replaces the stored data and then the state. If a write fails, it rejects and neither changes. */
  replaceData(getData: () => Promise<WorkspaceData>): Promise<void> {
    return this.queue.enqueue(async () => {
      const data = await getData();
      await this.commitState();
      // The marker describes this device's transfer, whichever workspace is open.
      await this.data.commitReplacement(
        { ...data, runningMarker: this.getState().runningMarker },
        this.getTimestamp(),
      );
      // A change made during the commit belongs to the replaced workspace. Its saveState call is queued.
      this.data.updatePreviousData(this.getState());
      const { entries, sendSets, profiles, snapshots, receipts, bankDraft, preferences } = data;
      const previousWorkspace = this.data.getPreviousInfo();
      this.setState({
        entries,
        sendSets,
        profiles,
        snapshots,
        receipts,
        bankDraft,
        preferences,
        previousWorkspace,
      });
      this.scheduleCleanup();
    });
  }

  async discardPreviousData(): Promise<void> {
    await this.queue.enqueue(async () => {
      await this.data.discardPreviousData();
      this.setState({ previousWorkspace: null });
    });
    // The freed space may be what an unsaved change needs.
    await this.saveState();
  }

  /** Gives way to commits and to users of content, and then runs again later. */
  async cleanUp(): Promise<void> {
    this.cancelCleanupTimer?.();
    if (this.store.getState().status !== 'ready') return;
    const shouldStop = (): boolean => this.contentUserCount > 0 || this.queue.pendingCount > 1;
    await this.queue.enqueue(async () => {
      await this.runCleanup(shouldStop);
      if (shouldStop()) this.scheduleCleanup();
    });
  }

  scheduleCleanup(): void {
    this.cancelCleanupTimer?.();
    this.cancelCleanupTimer = this.dependencies.clock.setTimer(() => {
      // Cleanup would disturb a transfer's pacing. Storing the receipt schedules it again.
      if (!this.store.getState().runningMarker) void this.cleanUp();
    }, CLEANUP_DELAY_MS);
  }

  private async commitState(): Promise<void> {
    // Content is added before the state that refers to it, so saveRecords covers everything in this state.
    const state = this.getState();
    await this.content.saveRecords();
    await this.data.commitData(state);
    if (this.store.getState().writeError !== null) this.setState({ writeError: null });
  }

  private async reclaimSpace(): Promise<void> {
    const reducedData = applyDeletions(this.data.getCommittedData(), this.getState());
    await this.caches.removeCaches().catch(() => undefined);
    await this.runCleanup(() => true);
    if (reducedData) await this.data.commitData(reducedData);
    await this.runCleanup(() => this.contentUserCount > 0);
  }

  /** Never rejects: a failure leaves keys for the next cleanup. */
  private async runCleanup(shouldStop: () => boolean): Promise<void> {
    if (this.contentUserCount > 0) return;
    this.runningCleanup = this.removeUnreferenced(shouldStop).catch(() => undefined);
    await this.runningCleanup;
  }

  private async removeUnreferenced(shouldStop: () => boolean): Promise<void> {
    if (this.data.isRecoveryPending) await this.commitState();
    if (!(await this.data.isCommitKnown())) return;
    const previous = await this.data.loadPrevious();
    const workspaces = [this.getState(), this.data.getCommittedData()];
    if (previous) workspaces.push(previous.data, previous.stored.data);
    const live = await collectLiveHashes(this.content, workspaces, [...this.pins].flat());

    if (this.data.isRecoveryPending) {
      const resetCount = this.resetCount;
      const recovered = await recoverEntries(this.content, live, {
        existingEntries: this.getState().entries,
        createId: () => this.createId(),
        createdAt: this.getTimestamp(),
      });
      if (recovered.length > 0) this.setState({ entries: [...this.getState().entries, ...recovered] });
      this.addToRecoveryNotice(recovered.length);
      this.data.isRecoveryPending = this.resetCount !== resetCount;
      await this.commitState().catch((error: unknown) => {
        // No commit may clear the flag without storing the recovered entries.
        this.data.isRecoveryPending = true;
        throw error;
      });
      return this.removeUnreferenced(shouldStop);
    }

    const { packStores } = this.content;
    await this.data.removeUnlistedValues();
    for (const name of PACK_STORE_NAMES) await packStores[name].removeUnreferenced(live[name]);
    for (const name of PACK_STORE_NAMES) await packStores[name].compactPacks(live[name], shouldStop);
    // Compaction reads packs, so it can find one unreadable.
    if (this.data.isRecoveryPending) await this.removeUnreferenced(shouldStop);
  }

  private addToRecoveryNotice(entryCount: number): void {
    const recoveredEntryCount = (this.store.getState().recoveryNotice?.recoveredEntryCount ?? 0) + entryCount;
    this.setState({ recoveryNotice: { recoveredEntryCount } });
  }
}
