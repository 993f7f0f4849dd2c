import type { Gap, MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import type { RequestPreset } from '@/src/sysex/descriptors/instrumentDescriptor';
import { createAsciiName, createFallbackType, createSuggestedGap } from '@/src/sysex/formats/commonFields';
import { buildMessage, extendHeader, replaceHeader } from '@/src/sysex/formats/messageBuilders';
import {
  createSimpleRequest,
  listRequestTypes,
  type SimpleRequest,
} from '@/src/sysex/formats/simpleRequests';
import { formatOrdinal } from '@/src/sysex/formats/slotLabels';

const CIRCUIT_HEADER = 'F0 00 20 29 01 60';
const MONO_STATION_HEADER = 'F0 00 20 29 01 61';
const TRACKS_HEADER = 'F0 00 20 29 01 64';
const PATCH_LENGTH = 340;
/** The name, category, genre and reserved bytes precede it. */
const SOUND_OFFSET = 32;
const DOCUMENTED_GAP: Gap = { ms: 20, source: 'documented' };
const SUGGESTED_GAP = createSuggestedGap(20);
const USB_STEP = 'Connect by USB: the instrument answers there only, even to a request on its MIDI input.';

interface TwoPartModel {
  records: MessageType['records'];
  messageTypes: MessageType[];
  /** For the current patches of Synth 1 and Synth 2. */
  requests: SimpleRequest[];
}

function createTwoPartModel(header: string, gap: Gap): TwoPartModel {
  const kind: PatchKind = {
    noun: 'patch',
    soundType: 'novation-circuit/patch',
    name: createAsciiName(0, 16),
    getSoundBytes: (data) => data.subarray(SOUND_OFFSET),
    buildEditBuffer: ({ data }) => [buildMessage(`${header} 00 00 00`, data)],
  };
  const records = [{ kind, length: PATCH_LENGTH }];
  const currentPatches = [`${header} 00`, `${header} 00 01`].map((partHeader, part): MessageType => ({
    header: partHeader,
    label: `Current patch of Synth ${part + 1}`,
    effect: 'edit-buffer',
    lengths: [350],
    payload: { offset: 9 },
    records,
  }));
  const requests = currentPatches.map((reply, part) =>
    createSimpleRequest(
      { gap },
      {
        id: `synth-${part + 1}`,
        label: `Synth ${part + 1} patch`,
        header: extendHeader(header, [0x40, part]),
        reply,
      },
    ),
  );
  return {
    records,
    requests,
    messageTypes: [...currentPatches, ...listRequestTypes(requests), createFallbackType(header)],
  };
}

const CIRCUIT = createTwoPartModel(CIRCUIT_HEADER, DOCUMENTED_GAP);

const CIRCUIT_STORED_PATCH: MessageType = {
  header: `${CIRCUIT_HEADER} 01`,
  label: 'Stored patch',
  effect: 'stored',
  lengths: [350],
  payload: { offset: 9 },
  records: CIRCUIT.records,
  getSlotIndex: (bytes) => bytes[7],
};

/** No request addresses a stored patch: a Program Change loads it into Synth 1 first. */
const CIRCUIT_STORED_REQUEST: RequestPreset = {
  id: 'patch',
  label: 'Stored patch',
  channel: { label: 'Synth 1 channel', count: 16, defaultChannel: 1 },
  slots: { label: 'Patch', count: 64, formatSlot: formatOrdinal },
  gap: DOCUMENTED_GAP,
  readsBack: CIRCUIT_STORED_PATCH,
  buildSteps: (parameters) => [
    { kind: 'program-change', program: parameters.slotIndex, gap: { ms: 10, source: 'documented' } },
    ...CIRCUIT.requests[0].buildSteps(parameters),
  ],
  buildStoredForm: (reply, slotIndex) =>
    reply.map((bytes) =>
      replaceHeader(bytes, 9, extendHeader(CIRCUIT_STORED_PATCH.header, [slotIndex, 0x00])),
    ),
};

const CIRCUIT_FORMAT: SysexFormat = {
  id: 'novation-circuit',
  manufacturer: 'Novation',
  model: 'Circuit',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: ['Circuit Programmer’s Reference Guide 1.0'],
  gap: DOCUMENTED_GAP,
  formatByteOffset: 6,
  messageTypes: [CIRCUIT_STORED_PATCH, ...CIRCUIT.messageTypes],
  instruments: [
    {
      id: 'novation-circuit',
      name: 'Circuit',
      setupSteps: [USB_STEP, 'To read stored patches, let the Circuit receive Program Change messages.'],
      requests: [...CIRCUIT.requests, CIRCUIT_STORED_REQUEST],
      backup: [CIRCUIT_STORED_REQUEST],
      backupOmits: 'sessions and samples',
    },
  ],
};

const TRACKS = createTwoPartModel(TRACKS_HEADER, SUGGESTED_GAP);

/** It has no backup, because the Tracks is reported to ignore the messages that would restore one. */
const TRACKS_FORMAT: SysexFormat = {
  id: 'novation-circuit-tracks',
  manufacturer: 'Novation',
  model: 'Circuit Tracks',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: [
    'Circuit Tracks Programmer’s Reference Guide 3, through martin-stone/ctpatch',
    'namirsab/circuit-tracks-tools',
  ],
  gap: SUGGESTED_GAP,
  formatByteOffset: 6,
  messageTypes: [
    {
      header: `${TRACKS_HEADER} 01`,
      label: 'Stored patch',
      effect: 'stored',
      lengths: [352],
      payload: { offset: 11 },
      records: TRACKS.records,
      getSlotIndex: (bytes) => bytes[9],
      notes: [
        'A Circuit Tracks may ignore a patch that is sent to a stored slot. Check the slot afterwards.',
      ],
    },
    { ...createFallbackType(`${TRACKS_HEADER} 03`), label: 'File transfer' },
    ...TRACKS.messageTypes,
  ],
  instruments: [
    {
      id: 'novation-circuit-tracks',
      name: 'Circuit Tracks',
      setupSteps: [USB_STEP],
      requests: TRACKS.requests,
    },
  ],
};

/** The source does not record the three bytes after the header. Command 00 is read as on the other Circuits. */
const MONO_STATION_PATCH: MessageType = {
  header: `${MONO_STATION_HEADER} 00`,
  label: 'Current patch',
  effect: 'edit-buffer',
  lengths: [135],
  payload: { offset: 9 },
  records: [{ kind: { noun: 'patch', name: createAsciiName(0, 16) }, length: 125 }],
};

const MONO_STATION_REQUEST = createSimpleRequest(
  { gap: SUGGESTED_GAP },
  {
    id: 'current',
    label: 'Current patch',
    header: `${MONO_STATION_HEADER} 40 00`,
    reply: MONO_STATION_PATCH,
  },
);

const MONO_STATION_FORMAT: SysexFormat = {
  id: 'novation-mono-station',
  manufacturer: 'Novation',
  model: 'Circuit Mono Station',
  recognition: 'community',
  isCheckedOnRealDump: false,
  sources: ['johanLsp/CircuitMonoStation_Sysex'],
  gap: SUGGESTED_GAP,
  formatByteOffset: 6,
  messageTypes: [
    MONO_STATION_PATCH,
    { ...MONO_STATION_PATCH, header: `${MONO_STATION_HEADER} 01`, label: 'Patch', effect: 'unknown' },
    MONO_STATION_REQUEST.messageType,
    createFallbackType(MONO_STATION_HEADER),
  ],
  instruments: [
    {
      id: 'novation-mono-station',
      name: 'Circuit Mono Station',
      setupSteps: [USB_STEP],
      requests: [MONO_STATION_REQUEST],
    },
  ],
};

export const CIRCUIT_FORMATS: readonly SysexFormat[] = [CIRCUIT_FORMAT, TRACKS_FORMAT, MONO_STATION_FORMAT];
