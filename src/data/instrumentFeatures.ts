import type { Instrument } from '@/src/sysex/instruments/instruments';

interface InstrumentFeature {
  label: string;
  description: string;
  isSupported(instrument: Instrument): boolean;
}

const MAIN_FEATURES: readonly InstrumentFeature[] = [
  {
    label: 'Names',
    description: 'List patch names',
    isSupported: ({ capabilities }) => capabilities.hasPatchNames,
  },
  {
    label: 'Checksum',
    description: 'Verify checksums',
    isSupported: ({ capabilities }) => capabilities.hasChecksum,
  },
  { label: 'Requests', description: 'Request dumps', isSupported: ({ requests }) => requests.length > 0 },
  { label: 'Backup', description: 'Back up in one go', isSupported: ({ backup }) => backup.length > 0 },
];

export const INSTRUMENT_FEATURES: readonly InstrumentFeature[] = [
  ...MAIN_FEATURES,
  {
    label: 'Channel',
    description: 'Change the device channel',
    isSupported: ({ capabilities }) => capabilities.hasDeviceChannel,
  },
  {
    label: 'Extract',
    description: 'Extract one patch',
    isSupported: ({ capabilities }) => capabilities.canExtract,
  },
  {
    label: 'Rename',
    description: 'Rename a patch',
    isSupported: ({ capabilities }) => capabilities.canRename,
  },
  {
    label: 'Edit buffer',
    description: 'Try a patch without storing it',
    isSupported: ({ capabilities }) => capabilities.canConvertToEditBuffer,
  },
  {
    label: 'Duplicates',
    description: 'Find the same sound',
    isSupported: ({ capabilities }) => capabilities.canFindDuplicates,
  },
];

export function listMainFeatureLabels(instrument: Instrument): string[] {
  return MAIN_FEATURES.filter(({ isSupported }) => isSupported(instrument)).map(({ label }) => label);
}
