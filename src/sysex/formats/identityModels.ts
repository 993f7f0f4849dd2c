import { compileHeaderPattern, matchesHeader } from '@/src/sysex/descriptors/headerPattern';
import { listModelCodes, SEQUENTIAL_MODELS } from './sequential/models';

/** The manufacturer ID and the family code, or its start, as they appear from byte 5 of an identity reply. */
const IDENTITY_CODES: readonly (readonly [code: string, model: string])[] = [
  ['00 20 29 33 01', 'Summit'],
  ['00 20 32 20 00', 'DeepMind'],
  ['0F 02 00', 'ESQ-1'],
  ['10 06 00 02 00', 'Matrix-1000'],
  ['3E 13', 'Blofeld'],
  ['40 00 00 04 00', 'K4'],
  ['42 19 00', 'M1'],
  ['42 2C 01', 'minilogue'],
  ['42 2F 01', 'volca fm2'],
  ['42 40 01', 'microKORG S'],
  ['42 44 01', 'monologue'],
  ['42 4B 01', 'prologue'],
  ['42 51 01', 'minilogue xd'],
  ['42 58 00', 'MS2000/microKORG'],
  ['43 00 41 53 06', 'reface DX'],
  ...SEQUENTIAL_MODELS.flatMap((model) => listModelCodes(model).map((code) => [code, model.name] as const)),
];

/** Returns the model that sent an identity reply, or null when its code is not known. */
export function findIdentityModel(reply: Uint8Array): string | null {
  const identity = reply.subarray(5);
  return IDENTITY_CODES.find(([code]) => matchesHeader(compileHeaderPattern(code), identity))?.[1] ?? null;
}
