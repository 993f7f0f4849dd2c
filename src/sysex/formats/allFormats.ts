import type { SysexFormat } from '@/src/sysex/descriptor';
import { UNIVERSAL_FORMATS } from './universal/universalFormats';
import { YAMAHA_FORMATS } from './yamaha/yamahaFormats';

/** Every registered format. A format module must not import the registry, directly or indirectly. */
export const ALL_FORMATS: readonly SysexFormat[] = [...YAMAHA_FORMATS, ...UNIVERSAL_FORMATS];
