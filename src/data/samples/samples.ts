import type { PipelineInput } from '@/src/transfer/checks/pipelineCheck';
import type { ReviewRequest } from '@/src/transfer/review/reviewRequest';
import type { NewMessage } from '@/src/workspace/entities';
import { DX7_BANK_DESIGNS, GLASS_PIANO, POCKET_BASS, TEMPLE_BELL } from './dx7Sounds';
import {
  buildDx7Bank,
  buildDx7Voice,
  buildProphetProgram,
  buildRefaceVoice,
  buildTx81zVoice,
  buildUnknownMessage,
  buildVolcaProgram,
  REFACE_VOICE_NAME,
  TX81Z_VOICE_NAME,
} from './sampleMessages';

export interface Sample {
  id: string;
  /** Also the name of a copy in the library. */
  name: string;
  group: 'intact' | 'problem';
  /** What the sample demonstrates, in a few words. */
  label: string;
  observations: readonly string[];
  createMessages(): NewMessage[];
}

function wrapMessages(...messages: readonly Uint8Array[]): NewMessage[] {
  return messages.map((bytes) => ({ bytes }));
}

function corruptChecksum(bytes: Uint8Array): Uint8Array {
  return bytes.map((byte, byteOffset) => (byteOffset === bytes.length - 2 ? byte ^ 0x11 : byte));
}

/** The header and 24 voices of a DX7 bank. */
const PARTIAL_BANK_LENGTH = 6 + 24 * 128;

export const SAMPLES: readonly Sample[] = [
  {
    id: 'dx7-bank',
    name: 'Starter bank',
    group: 'intact',
    label: 'A whole bank in one message',
    observations: [
      'One message holds 32 voices, and one checksum covers them all.',
      'Sending the bank replaces every voice stored in a DX7. Open one voice to see how it is built, or to try it without replacing any.',
    ],
    createMessages: () => wrapMessages(buildDx7Bank()),
  },
  {
    id: 'dx7-voice',
    name: 'Crystal piano',
    group: 'intact',
    label: 'A single voice for the edit buffer',
    observations: [
      'A single voice goes to the edit buffer, the sound that is playing now. Stored voices stay as they are.',
      'This is GLASS EP from the starter bank under another name. Copy both samples, and Find duplicates pairs them.',
    ],
    createMessages: () => wrapMessages(buildDx7Voice({ ...GLASS_PIANO, name: 'CRYSTAL' })),
  },
  {
    id: 'tx81z-voice',
    name: 'Rubber bass',
    group: 'intact',
    label: 'One voice in two messages',
    observations: [
      'The first message holds the TX81Z’s extra waveforms, and the second the voice itself. The order matters.',
      'A DX21, DX27 or DX100 ignores the first message and plays the voice with sine waves.',
    ],
    createMessages: () => wrapMessages(...buildTx81zVoice()),
  },
  {
    id: 'reface-dx-voice',
    name: 'Night Keys',
    group: 'intact',
    label: 'A dump of seven messages',
    observations: [
      'A header, a common block, four operators and a footer make one voice, so they stay together.',
      'Each message has its own checksum. The Inspector checks them one by one and would name a missing block.',
    ],
    createMessages: () => wrapMessages(...buildRefaceVoice()),
  },
  {
    id: 'volca-fm2-program',
    name: 'Pocket bass',
    group: 'intact',
    label: 'A DX7 voice in Korg’s own format',
    observations: [
      'A volca fm2 program is a DX7 voice plus the volca’s own envelope and octave settings.',
      'The message is addressed to MIDI channel 1. If your volca is on another channel, choose it in Review.',
    ],
    createMessages: () => wrapMessages(buildVolcaProgram(POCKET_BASS)),
  },
  {
    id: 'prophet-08-program',
    name: 'Warm Tape Pad',
    group: 'intact',
    label: 'Packed data without a checksum',
    observations: [
      'MIDI carries seven bits per byte, so the Prophet sends every seven bytes as eight. Sevenbit unpacks them to read the name.',
      'This format has no checksum. That is normal: only its length can be checked.',
    ],
    createMessages: () => wrapMessages(buildProphetProgram()),
  },
  {
    id: 'bad-checksum',
    name: 'Cracked bell',
    group: 'problem',
    label: 'A wrong checksum',
    observations: [
      'The checksum does not match the data, so a DX7 may refuse the voice. Review warns you before it is sent.',
      'Copy the sample and choose Repair. The result is a new entry, and the original stays as it is.',
    ],
    createMessages: () => wrapMessages(corruptChecksum(buildDx7Voice({ ...TEMPLE_BELL, name: 'CRACKED' }))),
  },
  {
    id: 'partial-message',
    name: 'Interrupted bank',
    group: 'problem',
    label: 'A dump that stopped early',
    observations: [
      'The bank stops after 24 of its 32 voices, as if the cable had been pulled. The closing F7 is missing.',
      'A partial message cannot be sent. The voices that arrived are intact: copy the sample to extract them.',
    ],
    createMessages: () => [{ bytes: buildDx7Bank().slice(0, PARTIAL_BANK_LENGTH), termination: 'timeout' }],
  },
  {
    id: 'unknown-device',
    name: 'Home-built synth',
    group: 'problem',
    label: 'A device that Sevenbit does not know',
    observations: [
      'The message starts with F0 and ends with F7, so it can be stored and sent exactly as it is.',
      'Its layout is unknown, so it stays unverified. Sevenbit does not guess at names, checksums or what it would change.',
    ],
    createMessages: () => wrapMessages(buildUnknownMessage()),
  },
];

export function findSample(sampleId: string): Sample | undefined {
  return SAMPLES.find((sample) => sample.id === sampleId);
}

export function buildSampleRequest(name: string, messages: readonly Uint8Array[]): ReviewRequest {
  return {
    title: `Sample: ${name}`,
    items: [{ name, steps: messages.map((bytes) => ({ kind: 'sysex', bytes })) }],
  };
}

/** Returns a bank and two multi-message dumps, with the names that they were built from. */
export function createPipelineInput(): PipelineInput {
  return {
    messages: [buildDx7Bank(), ...buildTx81zVoice(), ...buildRefaceVoice()],
    expectedPatchNames: [...DX7_BANK_DESIGNS.map(({ name }) => name), TX81Z_VOICE_NAME, REFACE_VOICE_NAME],
  };
}
