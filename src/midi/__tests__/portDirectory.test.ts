import { createMidiHarness } from './midiHarness';

it('requests access once, and not before it is needed', async () => {
  const { transport, directory } = createMidiHarness();
  transport.addDevice({ name: 'Rack' });
  expect(transport.listPortsCallCount).toBe(0);
  expect(directory.store.getState()).toEqual({ status: 'idle', sources: [], destinations: [] });

  await Promise.all([directory.requestAccess(), directory.requestAccess()]);
  await directory.requestAccess();
  expect(transport.listPortsCallCount).toBe(1);
  expect(directory.store.getState()).toMatchObject({ status: 'ready', sources: [{ name: 'Rack' }] });
});

it.each([
  ['denied', 'denied'],
  ['unsupported', 'unsupported'],
  ['io_error', 'failed'],
])('reports the error %s as %s and recovers on refresh', async (code, expectedStatus) => {
  const { transport, directory } = createMidiHarness();
  transport.accessError = code;
  await directory.requestAccess();
  expect(directory.store.getState().status).toBe(expectedStatus);

  transport.accessError = null;
  await directory.refreshPorts();
  expect(directory.store.getState().status).toBe('ready');
  transport.addDevice({ name: 'Rack' });
  expect(directory.store.getState().destinations).toHaveLength(1);
});

it('prefers a port change to a list that was requested before it', async () => {
  const { transport, directory } = createMidiHarness();
  const device = transport.addDevice({ name: 'Rack' });
  const access = directory.requestAccess();
  device.unplug();
  await access;
  expect(directory.store.getState()).toEqual({ status: 'ready', sources: [], destinations: [] });
});
