import { ManualClock } from '@/dev/clocks/ManualClock';
import { createDevRig, type DevRig } from '@/dev/createDevRig';
import { createFakeLifecycle } from '@/dev/FakeLifecycle';
import { MemoryStorage } from '@/dev/MemoryStorage';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import type { Clock } from '@/src/midi/Clock';
import { createMidiInput } from '@/src/midi/midiInput';
import type { MidiCapabilities } from '@/src/midi/MidiTransport';
import { createPortDirectory } from '@/src/midi/portDirectory';
import { createTask } from '@/src/services/createTask';
import { createReviewLibrary, createReviewSettings } from '@/src/workspace/reviewAdapters';
import { STANDARD_PACING, type PacingSettings } from '../pacing';
import { loadLibraryRequest, type LibraryTarget } from '../review/libraryRequests';
import type { ReviewRequest } from '../review/reviewRequest';
import { createReviewSession, type ReviewSession } from '../review/reviewSession';
import { createTransferRunner } from '../runner/transferRunner';
import type { SendOptions } from '../types';

export const DX7 = 'Simulated DX7';
export const TX81Z = 'Simulated TX81Z';
export const REFACE_DX = 'Simulated reface DX';
export const LOOPBACK = 'Loopback cable';

/** Builds a non-commercial message whose data bytes all equal marker. */
export function buildMessage(length: number, marker = 0) {
  const bytes = new Uint8Array(length).fill(marker);
  bytes.set([0xf0, 0x7d]);
  bytes[length - 1] = 0xf7;
  return bytes;
}

interface HarnessOptions {
  capabilities?: Partial<MidiCapabilities>;
  clock?: ManualClock;
  /** The runner's view of clock. The rig keeps exact timers. */
  runnerClock?: Clock;
  storage?: MemoryStorage;
  rig?: DevRig;
}

/** Wires the real workspace, review session and runner to the simulated rig, as the app does. */
export async function createTransferHarness(options: HarnessOptions = {}) {
  const { clock = new ManualClock(), storage = new MemoryStorage() } = options;
  const rig = options.rig ?? createDevRig(clock, options.capabilities);
  const { transport } = rig;
  const { workspace, crypto } = await openMemoryWorkspace({ clock, storage });
  const lifecycle = createFakeLifecycle();
  const directory = createPortDirectory(transport, () => crypto.createUuid());
  const input = createMidiInput(transport, directory, clock);
  const runner = createTransferRunner({
    transport,
    directory,
    input,
    clock: options.runnerClock ?? clock,
    lifecycle,
    crypto,
    store: workspace,
  });
  const library = createReviewLibrary(workspace);
  await directory.requestAccess();

  const getKey = (label: string, direction: 'destinations' | 'sources' = 'destinations') =>
    directory.store.getState()[direction].find((port) => port.label === label)!.key;

  async function getState(session: ReviewSession) {
    await clock.advance(0);
    const state = session.store.getState();
    if (state.buildError) throw state.buildError;
    return { ...state, draft: state.draft!, plan: state.plan! };
  }

  /** Opens a review, and chooses the destination of every item and the options of the first. */
  async function openReview(
    target: LibraryTarget | ReviewRequest,
    portLabel?: string,
    sendOptions?: Partial<SendOptions>,
  ) {
    const result = 'items' in target ? { request: target } : await loadLibraryRequest(library, target);
    if ('unavailable' in result) throw new Error(result.unavailable.title);
    const session = createReviewSession(result.request, {
      runner,
      directory,
      crypto,
      clock,
      capabilities: transport.capabilities,
      settings: createReviewSettings(workspace),
      createTask: (onProgress) => createTask(clock, onProgress),
    });
    session.start();
    if (portLabel) session.setDestination([...result.request.items.keys()], getKey(portLabel));
    if (sendOptions) session.setOptions(0, sendOptions);
    return { session, ...(await getState(session)) };
  }

  async function startTransfer(...args: Parameters<typeof openReview>) {
    const { session, plan, draft } = await openReview(...args);
    if (!plan) throw new Error(`The review is blocked: ${draft.blockers.join(' ')}`);
    const pendingReceipt = session.confirm(plan.id)!;
    return { session, plan, finish: () => clock.runUntilSettled(pendingReceipt) };
  }

  return {
    ...rig,
    rig,
    clock,
    crypto,
    lifecycle,
    storage,
    workspace,
    directory,
    input,
    runner,
    library,
    getKey,
    getState,
    openReview,
    startTransfer,
    runTransfer: async (...args: Parameters<typeof openReview>) => (await startTransfer(...args)).finish(),
    async addEntry(messages: readonly Uint8Array[], name = 'Entry') {
      const entry = await workspace.addEntry({
        name,
        origin: 'import',
        messages: messages.map((bytes) => ({ bytes })),
      });
      return { entryId: entry.id };
    },
    saveProfile: (destinationName: string, settings: Partial<PacingSettings>) =>
      workspace.saveProfile({ destinationName, ...STANDARD_PACING, ...settings }),
    getWireMessages: (name: string) =>
      transport.devices.find((device) => device.name === name)!.wireMessages.map((message) => message.bytes),
    /** Delays the acceptance of every later send call. */
    setSendLatency(getLatencyMs: () => number) {
      const send = transport.send.bind(transport);
      transport.send = (portId, bytes) => {
        transport.scheduleSendFault({ type: 'delay', delayMs: getLatencyMs() });
        return send(portId, bytes);
      };
    },
    setBackground: lifecycle.setBackground,
  };
}

export type TransferHarness = Awaited<ReturnType<typeof createTransferHarness>>;
