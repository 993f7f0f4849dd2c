import type { SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { VIRUS_FORMAT } from './access/virus';
import { DEEPMIND_FORMAT } from './behringer/deepMind';
import { ELEKTRON_FORMATS } from './elektron/elektronFormats';
import { ESQ1_FORMAT } from './ensoniq/esq1';
import { KAWAI_FORMATS } from './kawai/kawaiFormats';
import { DW_FORMATS } from './korg/dw';
import { LOGUE_FORMATS } from './korg/logue';
import { M1_FORMATS } from './korg/m1';
import { MS2000_FORMATS } from './korg/ms2000';
import { VOLCA_FM2_FORMAT } from './korg/volcaFm2';
import { WAVESTATION_FORMAT } from './korg/wavestation';
import { VOYAGER_FORMAT } from './moog/voyager';
import { CIRCUIT_FORMATS } from './novation/circuit';
import { NOVATION_SYNTH_FORMATS } from './novation/synths';
import { MATRIX_FORMAT } from './oberheim/matrix';
import { ALPHA_JUNO_FORMAT } from './roland/alphaJuno';
import { ROLAND_BLOCK_FORMATS } from './roland/blockPatches';
import { D50_FORMAT } from './roland/d50';
import { JD800_FORMAT } from './roland/jd800';
import { MT32_FORMAT } from './roland/mt32';
import { ROLAND_OPCODE_FORMATS } from './roland/opcodeFormats';
import { GS_FORMAT, OTHER_ROLAND_FORMAT } from './roland/otherModels';
import { SEQUENTIAL_FORMATS } from './sequential/sequentialFormats';
import { UNIVERSAL_FORMATS } from './universal/universalFormats';
import { MICROWAVE_FORMAT } from './waldorf/microwave';
import { WALDORF_SOUND_FORMATS } from './waldorf/soundFormats';
import { YAMAHA_FORMATS } from './yamaha/yamahaFormats';

/** Every registered format. A format module must not import the registry, directly or indirectly. */
export const ALL_FORMATS: readonly SysexFormat[] = [
  ...YAMAHA_FORMATS,
  VIRUS_FORMAT,
  DEEPMIND_FORMAT,
  ...ELEKTRON_FORMATS,
  ESQ1_FORMAT,
  ...KAWAI_FORMATS,
  ...LOGUE_FORMATS,
  VOLCA_FM2_FORMAT,
  ...MS2000_FORMATS,
  ...M1_FORMATS,
  WAVESTATION_FORMAT,
  ...DW_FORMATS,
  VOYAGER_FORMAT,
  ...CIRCUIT_FORMATS,
  ...NOVATION_SYNTH_FORMATS,
  MATRIX_FORMAT,
  D50_FORMAT,
  MT32_FORMAT,
  JD800_FORMAT,
  ...ROLAND_BLOCK_FORMATS,
  ALPHA_JUNO_FORMAT,
  ...ROLAND_OPCODE_FORMATS,
  GS_FORMAT,
  OTHER_ROLAND_FORMAT,
  ...SEQUENTIAL_FORMATS,
  ...WALDORF_SOUND_FORMATS,
  MICROWAVE_FORMAT,
  ...UNIVERSAL_FORMATS,
];
