import { compileHeaderPattern } from '../descriptors/headerPattern';
import { inspectMessages } from '../inspection/inspectMessages';
import { listInstruments } from '../instruments/instruments';
import { buildRequestSteps, matchesReply } from '../instruments/requests';
import { findMessageType } from '../registry';

const INSTRUMENTS = listInstruments().filter(({ requests }) => requests.length > 0);

test.each(INSTRUMENTS.map((instrument) => [instrument.id, instrument]))(
  'the requests of %s write no memory, use the chosen channel and expect a known reply',
  (_, { requests, backup }) => {
    expect(new Set(requests.map(({ id }) => id)).size).toBe(requests.length);
    for (const preset of new Set([...requests, ...backup])) {
      const slotIndex = (preset.slots?.count ?? 1) - 1;
      const steps = buildRequestSteps(preset, { channel: 2, slotIndex }).filter(
        ({ kind }) => kind === 'sysex',
      );
      expect(steps.some(({ reply }) => reply)).toBe(true);
      for (const { bytes, reply } of steps) {
        const [message] = inspectMessages([bytes]).messages;
        expect(message.warnings).toEqual([]);
        expect(['request', 'none']).toContain(message.effect.kind);
        if (preset.channel && message.deviceChannelCount > 0) expect(message.deviceChannel).toBe(2);
        if (!reply) continue;
        // An interface with MIDI Thru returns the request itself.
        expect(matchesReply(reply, bytes)).toBe(false);
        for (const header of reply.headers) {
          const replyStart = Uint8Array.of(...compileHeaderPattern(header).values, ...new Uint8Array(16));
          expect(findMessageType(replyStart) && header).toBe(header);
        }
      }
    }
  },
);
