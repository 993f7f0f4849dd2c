import { DEFAULT_GAP } from '@/src/sysex/formats/commonFields';
import { DEVICE_NUMBER_FIELD, type RequestContext } from '@/src/sysex/formats/simpleRequests';

// Header: F0 3E <model> <device ID> <command>.

export const WALDORF_FIELDS = {
  manufacturer: 'Waldorf',
  gap: DEFAULT_GAP,
  device: { offset: 3, mask: 0x7f, channelCount: 127 },
  formatByteOffset: 4,
};

export const WALDORF_CONTEXT: RequestContext = {
  gap: WALDORF_FIELDS.gap,
  device: WALDORF_FIELDS.device,
  channel: { ...DEVICE_NUMBER_FIELD, count: WALDORF_FIELDS.device.channelCount },
};
