import { createStore } from 'zustand/vanilla';
import { ManualClock } from '@/dev/clocks/ManualClock';
import { Emitter } from '@/src/midi/Emitter';
import { listLauncherShortcuts } from '../launcherShortcuts';
import { publishShortcuts } from '../publishShortcuts';

const createSets = (...ids) => ids.map((id) => ({ id, name: `Set ${id}` }));
const createEntry = (id, favourite, updatedAt) => ({ id, name: `Entry ${id}`, favourite, updatedAt });
const listPaths = (actions) => actions.map((action) => action.params.href);

describe('listLauncherShortcuts', () => {
  const entries = [
    createEntry('x', true, '2025-01'),
    createEntry('y', true, '2025-02'),
    createEntry('z', false, '2025-03'),
  ];

  it.each([
    [[], [], ['/import']],
    [[], entries, ['/entry/y', '/entry/x', '/import']],
    [createSets('a', 'b', 'c'), entries, ['/review?setId=c', '/review?setId=b', '/entry/y', '/import']],
    [
      createSets('a', 'b', 'c', 'd'),
      [],
      ['/review?setId=d', '/review?setId=c', '/review?setId=b', '/import'],
    ],
  ])('lists at most four, newest first (case %#)', (sendSets, libraryEntries, expectedPaths) => {
    expect(listPaths(listLauncherShortcuts(sendSets, libraryEntries))).toEqual(expectedPaths);
  });
});

describe('publishShortcuts', () => {
  function startPublishing(status) {
    const lifecycleEmitter = new Emitter();
    const dependencies = {
      store: createStore(() => ({ status, entries: [], sendSets: createSets('a') })),
      lifecycle: { onChange: (listener) => lifecycleEmitter.subscribe(listener) },
      clock: new ManualClock(),
      setLauncherShortcuts: jest.fn().mockResolvedValue(undefined),
      writeIntentCatalog: jest.fn(),
    };
    publishShortcuts(dependencies);
    const enterBackground = async () => {
      lifecycleEmitter.emit(true);
      await dependencies.clock.advance(0);
    };
    return { ...dependencies, enterBackground };
  }

  it('removes the launcher shortcut of a deleted set', async () => {
    const { store, clock, setLauncherShortcuts } = startPublishing('ready');
    await clock.runUntilIdle();
    store.setState({ sendSets: [] });
    await clock.runUntilIdle();
    expect(setLauncherShortcuts.mock.calls.map(([actions]) => listPaths(actions))).toEqual([
      ['/review?setId=a', '/import'],
      ['/import'],
    ]);
  });

  it('writes the catalog on backgrounding until a write succeeds', async () => {
    const { clock, writeIntentCatalog, enterBackground } = startPublishing('ready');
    writeIntentCatalog.mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    await clock.runUntilIdle();
    expect(writeIntentCatalog).not.toHaveBeenCalled();

    for (let count = 0; count < 3; count++) await enterBackground();
    expect(writeIntentCatalog).toHaveBeenCalledTimes(2);
  });

  it('keeps the existing shortcuts while the workspace cannot be opened', async () => {
    const { clock, setLauncherShortcuts, writeIntentCatalog, enterBackground } = startPublishing('failed');
    await clock.runUntilIdle();
    await enterBackground();
    expect(setLauncherShortcuts).not.toHaveBeenCalled();
    expect(writeIntentCatalog).not.toHaveBeenCalled();
  });
});
