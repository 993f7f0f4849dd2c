import { parseHex } from '@/dev/fixtures/bytes';
import { findIdentityModel } from '../identityModels';

it.each([
  ['F0 7E 00 06 02 42 51 01 00 00 01 00 02 00 F7', 'minilogue xd'],
  ['F0 7E 00 06 02 00 20 32 20 00 01 00 01 01 02 00 F7', 'DeepMind'],
  ['F0 7E 7F 06 02 43 00 41 53 06 00 00 00 7F F7', 'reface DX'],
  ['F0 7E 7F 06 02 10 59 01 00 00 02 00 00 F7', 'OB-X8'],
  ['F0 7E 10 06 02 01 23 01 00 00 00 01 F7', "Prophet '08"],
  ['F0 7E 00 06 02 47 25 00 19 00 22 00 22 00 F7', null],
  ['F0 7E 00 06 02', null],
])('reads the model of %s', (reply, expectedModel) => {
  expect(findIdentityModel(parseHex(reply))).toBe(expectedModel);
});
