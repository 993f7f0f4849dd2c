import * as fc from 'fast-check';
import { identifyPorts } from '@/src/midi/portKeys';
import { describeRouting, insertItem, resolveItems } from '../sendSetItems';

let connectionCount = 0;

function createPorts(...names) {
  const ports = names.map((name, index) => ({
    id: String(index),
    direction: 'destination',
    name,
    manufacturer: null,
    serialNumber: null,
  }));
  return identifyPorts(ports, [], () => String(connectionCount++));
}

const entriesById = new Map([
  ['bank', { name: 'Bank', summary: { partialCount: 0 } }],
  ['partial', { name: 'Partial', summary: { partialCount: 1 } }],
]);

function resolveItem(fields, defaultDestinationId, destinations) {
  const item = {
    id: '1',
    entryId: 'bank',
    destinationId: null,
    deviceChannel: null,
    programChange: null,
    ...fields,
  };
  return resolveItems({ items: [item], defaultDestinationId }, entriesById, destinations)[0];
}

describe('resolveItems', () => {
  const [keys, rack] = createPorts('Keys', 'Rack');

  it('uses the default destination only for an item without its own', () => {
    expect(resolveItem({}, keys.key, [keys, rack]).destination.port).toBe(keys);
    expect(resolveItem({ destinationId: rack.key }, keys.key, [keys, rack]).destination.port).toBe(rack);
    expect(resolveItem({ destinationId: rack.key }, keys.key, [keys]).problem).toBe('Rack is not connected');
  });

  it('reports what would block Review', () => {
    expect(resolveItem({}, keys.key, [keys]).problem).toBeNull();
    expect(resolveItem({}, null, [keys]).problem).toBe('No destination yet');
    expect(resolveItem({}, keys.key, createPorts('Keys', 'Keys')).problem).toMatch(/Choose Keys again/);
    expect(resolveItem({ entryId: 'deleted' }, keys.key, [keys]).problem).toMatch(/no longer in the library/);
    expect(resolveItem({ entryId: 'partial' }, keys.key, [keys]).problem).toMatch(/cannot be sent/);
  });

  it('describes every option, program 0 included', () => {
    const fields = { destinationId: rack.key, deviceChannel: 2, programChange: { channel: 2, program: 0 } };
    expect(describeRouting(resolveItem(fields, null, [rack]))).toBe('Rack · channel 2 · then program 0');
  });
});

it('insertItem moves one item and keeps the order of the others', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 20 }),
    fc.nat(),
    fc.nat(),
    (itemCount, first, second) => {
      const items = Array.from({ length: itemCount }, (_, index) => ({ id: String(index) }));
      const movedItem = items[first % itemCount];
      const result = insertItem(items, movedItem, second % itemCount);
      expect(result.splice(second % itemCount, 1)).toEqual([movedItem]);
      expect(result).toEqual(items.filter((item) => item !== movedItem));
    },
  );
  fc.assert(property, { seed: 7 });
});
