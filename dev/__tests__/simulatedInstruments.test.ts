import { ManualClock } from '../clocks/ManualClock';
import { createDevRig, DROPPED_BYTE_FAULT } from '../createDevRig';
import { parseHex } from '../fixtures/bytes';
import { getFactoryPatchName } from '../instruments/factoryPatches';

const getLengths = (messages) => messages.map((message) => message.length);

function createFixture(instrumentName) {
  const clock = new ManualClock();
  const { transport, instruments } = createDevRig(clock, { supportsFragments: false });
  const instrument = instruments[instrumentName];
  async function exchangeMessages(...messages) {
    const { sourceId, destinationId } = instrument.device;
    const replies = [];
    const unsubscribe = transport.onMessage(({ bytes }) => replies.push(bytes));
    await Promise.all([transport.open(sourceId), transport.open(destinationId)]);
    for (const message of messages) {
      await transport.send(destinationId, typeof message === 'string' ? parseHex(message) : message);
    }
    await clock.runUntilIdle();
    unsubscribe();
    return replies;
  }
  return { instrument, exchangeMessages };
}

it('gives every factory patch its own name', () => {
  expect(new Set(Array.from({ length: 1408 }, (_, index) => getFactoryPatchName(index))).size).toBe(1408);
});

it('DX7 stores a bank only on its channel and with a valid checksum, and answers no request', async () => {
  const { instrument, exchangeMessages } = createFixture('dx7');
  const factoryBank = instrument.bankDump;
  const buildBank = (device, checksum) =>
    Uint8Array.from([0xf0, 0x43, device, 9, 0x20, 0, ...new Uint8Array(4096), checksum, 0xf7]);
  expect(await exchangeMessages(buildBank(1, 0), buildBank(0, 1), 'F0 43 20 09 F7')).toEqual([]);
  expect(instrument.bankDump).toBe(factoryBank);
  await exchangeMessages(buildBank(0, 0));
  expect(instrument.bankDump).toEqual(buildBank(0, 0));
});

it('TX81Z answers requests on its channel with the documented lengths', async () => {
  const { instrument, exchangeMessages } = createFixture('tx81z');
  instrument.channel = 2;
  const taggedRequests = ['41 45', '50 45', '50 4D'].map(
    (suffix) => `F0 43 21 7E 4C 4D 20 20 38 39 37 36 ${suffix} F7`,
  );
  const replies = await exchangeMessages(
    'F0 43 20 04 F7',
    'F0 43 21 03 F7',
    'F0 43 21 04 F7',
    ...taggedRequests,
  );
  expect(getLengths(replies)).toEqual([101, 4104, 41, 101, 128, 2450]);
});

it('reface DX dumps the voice that Program Change selected, and takes it back into its edit buffer', async () => {
  const { instrument, exchangeMessages } = createFixture('refaceDx');
  const replies = await exchangeMessages('C0 05', 'C1 06', 'F0 43 23 7F 1C 05 0E 0F 00 F7');
  expect(getLengths(replies)).toEqual([13, 51, 41, 41, 41, 41, 13]);
  expect(replies[0]).toEqual(parseHex('F0 43 00 7F 1C 00 04 05 0E 0F 00 5E F7'));
  expect(replies[6]).toEqual(parseHex('F0 43 00 7F 1C 00 04 05 0F 0F 00 5D F7'));
  await exchangeMessages('C0 00', ...replies);
  expect(instrument.editBuffer).toEqual(instrument.voices[5]);
});

it("Prophet '08 stores a program in its addressed slot unless the cable drops a byte", async () => {
  const { instrument, exchangeMessages } = createFixture('prophet08');
  const [dump] = await exchangeMessages('F0 01 23 05 01 02 F7');
  expect([dump.length, ...dump.subarray(0, 6)]).toEqual([446, 0xf0, 0x01, 0x23, 0x02, 1, 2]);
  dump[4] = 0;
  instrument.device.outputCable.fault = DROPPED_BYTE_FAULT;
  await exchangeMessages(dump);
  expect(instrument.programs[2]).not.toEqual(instrument.programs[130]);
  instrument.device.outputCable.fault = null;
  await exchangeMessages(dump);
  expect(instrument.programs[2]).toEqual(instrument.programs[130]);
});

it('DeepMind 12 answers program, range and edit-buffer requests for its device ID or broadcast', async () => {
  const { exchangeMessages } = createFixture('deepMind12');
  const requests = ['01 03', '00 01 07 7F', '7F 09 02 00 01', '00 03'].map(
    (body) => `F0 00 20 32 20 ${body} F7`,
  );
  const replies = await exchangeMessages(...requests);
  expect(getLengths(replies)).toEqual([291, 291, 291, 289]);
  expect(replies[0].subarray(0, 10)).toEqual(parseHex('F0 00 20 32 20 00 02 07 07 7F'));
});
