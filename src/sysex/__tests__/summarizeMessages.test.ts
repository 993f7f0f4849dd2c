import { corruptChecksum, parseHex } from '@/dev/fixtures/bytes';
import { buildDx7Bank } from '@/dev/fixtures/dx7';
import { summarizeMessages } from '../inspection/summarizeMessages';

const BANK = buildDx7Bank();
const UNKNOWN_MESSAGE = parseHex('F0 7D 01 02 03 04 05 06 F7');

test.each([
  ['an intact bank', 'valid', [BANK]],
  ['a bank with a wrong checksum', 'invalid', [corruptChecksum(BANK)]],
  ['an intact and a truncated bank', 'unknown', [BANK, BANK.subarray(0, 500)]],
  ['a shorter known message', 'unknown', [parseHex('F0 7E 7F 09 01 F7')]],
  ['nothing else', 'unknown', []],
])('an unknown message beside %s gives the checksum result %s', (_, expectedResult, messages) => {
  expect(summarizeMessages([UNKNOWN_MESSAGE, ...messages]).checksum).toBe(expectedResult);
});
