import { getPortKeyName, findReplySources, resolveDestination, resolvePort } from '../portKeys';
import { createMidiHarness } from './midiHarness';

async function createFixture(...deviceOptions) {
  const { transport, directory } = createMidiHarness();
  const devices = deviceOptions.map((options) => transport.addDevice(options));
  await directory.requestAccess();
  const getDestinations = () => directory.store.getState().destinations;
  const resolveKey = (key) => resolveDestination(key, getDestinations());
  return { transport, directory, devices, getDestinations, resolveKey };
}

describe('a unique port', () => {
  it('resolves to the same port after it reconnects with a new id', async () => {
    const { devices, getDestinations, resolveKey } = await createFixture({ name: 'Rack' });
    const [{ key, id }] = getDestinations();
    devices[0].unplug();
    expect(resolveKey(key)).toEqual({ status: 'disconnected', name: 'Rack' });
    devices[0].replug();
    expect(devices[0].destinationId).not.toBe(id);
    expect(resolveKey(key)).toMatchObject({ status: 'connected', port: { id: devices[0].destinationId } });
  });

  it('stays disconnected when another device takes its id', async () => {
    const { transport, devices, getDestinations, resolveKey } = await createFixture({
      name: 'Rack',
      id: 'output-0',
    });
    const [{ key }] = getDestinations();
    devices[0].unplug();
    transport.addDevice({ name: 'Piano', id: 'output-0' });
    expect(resolveKey(key).status).toBe('disconnected');
  });

  it('resolves after a restart', async () => {
    const [{ key }] = (await createFixture({ name: 'Rack' })).getDestinations();
    const { resolveKey } = await createFixture({ name: 'Piano' }, { name: 'Rack' });
    expect(resolveKey(key)).toMatchObject({ status: 'connected', port: { name: 'Rack' } });
  });

  it('becomes ambiguous while an identical port is connected', async () => {
    const { transport, getDestinations, resolveKey } = await createFixture({ name: 'USB MIDI' });
    const [{ key }] = getDestinations();
    transport.addDevice({ name: 'USB MIDI' });
    expect(resolveKey(key)).toEqual({ status: 'ambiguous', name: 'USB MIDI' });
  });

  it('does not resolve in the other direction', async () => {
    const { directory, getDestinations } = await createFixture({ name: 'Rack' });
    const { sources, destinations } = directory.store.getState();
    expect(resolvePort(getDestinations()[0].key, 'source', [...sources, ...destinations]).status).toBe(
      'disconnected',
    );
  });
});

describe('two ports named "USB MIDI"', () => {
  const IDENTICAL_DEVICES = [
    { name: 'USB MIDI', id: 'a' },
    { name: 'USB MIDI', id: 'b' },
  ];

  it('lets each be chosen', async () => {
    const { getDestinations, resolveKey } = await createFixture(...IDENTICAL_DEVICES);
    expect(getDestinations().map((port) => port.label)).toEqual(['USB MIDI (1)', 'USB MIDI (2)']);
    expect(getDestinations().map((port) => resolveKey(port.key).port.id)).toEqual([
      'a:destination',
      'b:destination',
    ]);
  });

  it.each([0, 1])(
    'blocks the choice with one match left after device %i disconnects',
    async (deviceIndex) => {
      const { devices, getDestinations, resolveKey } = await createFixture(...IDENTICAL_DEVICES);
      const [{ key }] = getDestinations();
      devices[deviceIndex].unplug();
      expect(resolveKey(key).status).toBe('ambiguous');
      devices[deviceIndex].replug(devices[deviceIndex].id);
      expect(resolveKey(key).status).toBe('ambiguous');
    },
  );

  it('blocks the choice after a restart with the same ids', async () => {
    const [{ key }] = (await createFixture(...IDENTICAL_DEVICES)).getDestinations();
    expect((await createFixture(...IDENTICAL_DEVICES)).resolveKey(key).status).toBe('ambiguous');
    expect((await createFixture(IDENTICAL_DEVICES[0])).resolveKey(key).status).toBe('ambiguous');
  });

  it('keeps the choice when an unrelated device disconnects', async () => {
    const { devices, getDestinations, resolveKey } = await createFixture(...IDENTICAL_DEVICES, {
      name: 'Piano',
    });
    const { key } = getDestinations()[1];
    devices[2].unplug();
    expect(resolveKey(key)).toMatchObject({ status: 'connected', port: { id: 'b:destination' } });
  });

  it('tells them apart across restarts by serial number', async () => {
    const devices = ['1', '2'].map((serialNumber) => ({ name: 'USB MIDI', serialNumber }));
    const { key } = (await createFixture(...devices)).getDestinations()[1];
    expect((await createFixture(devices[1], devices[0])).resolveKey(key).port.serialNumber).toBe('2');
    expect((await createFixture(devices[0])).resolveKey(key).status).toBe('disconnected');
  });
});

it.each(['"quoted", \\ name', '__proto__', '', '鍵盤'])('keeps the port name %j in its key', async (name) => {
  const { getDestinations, resolveKey } = await createFixture({ name });
  const [{ key }] = getDestinations();
  expect(getPortKeyName(key)).toBe(name);
  expect(resolveKey(key).status).toBe('connected');
});

it.each(['Rack', '{"name":"Rack"}', 'null'])('treats the malformed key %j as disconnected', async (key) => {
  expect((await createFixture({ name: 'Rack' })).resolveKey(key).status).toBe('disconnected');
});

it('expects replies on the same device, or on every source when the device has none', async () => {
  const { directory } = await createFixture(
    { name: 'Rack' },
    { name: 'Piano' },
    { name: 'Out', directions: ['destination'] },
  );
  const { sources, destinations } = directory.store.getState();
  expect(findReplySources(destinations[1], sources).map((port) => port.name)).toEqual(['Piano']);
  expect(findReplySources(destinations[2], sources).map((port) => port.name)).toEqual(['Rack', 'Piano']);
});
