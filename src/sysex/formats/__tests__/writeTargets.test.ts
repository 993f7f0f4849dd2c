import { parseHex } from '@/dev/fixtures/bytes';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';

it.each([
  ['minilogue global settings', 'stored', 'F0 42 30 00 01 2C 51'],
  ['MS2000 global settings', 'stored', 'F0 42 30 58 51'],
  ['microKORG S global settings', 'stored', 'F0 42 30 00 01 40 51'],
  ['M1 global settings', 'stored', 'F0 42 30 19 51'],
  ['M1 all-data dumps', 'stored', 'F0 42 30 19 50'],
  ['M1 write commands', 'stored', 'F0 42 30 19 11'],
  ['DeepMind global settings', 'stored', 'F0 00 20 32 20 00 06 06'],
  ['GS user instruments', 'stored', 'F0 41 10 42 12 20 00 00'],
  ['GS user patch dumps', 'stored', 'F0 41 10 42 12 2B 00 00'],
  ['GS part parameters', 'settings', 'F0 41 10 42 12 40 11 19'],
  ['XV patch requests', 'request', 'F0 41 10 00 10 11 1F 00 00 00'],
  ['XV commands in a request frame', 'unknown', 'F0 41 10 00 10 11 0F 00 00 00'],
  ['GR-55 write commands in a request frame', 'unknown', 'F0 41 10 00 00 53 11 0F 00 00 00'],
])('reports the effect of %s as %s', (_, expectedKind, header) => {
  expect(inspectMessages([parseHex(`${header} 00 00 F7`)]).messages[0].effect.kind).toBe(expectedKind);
});
