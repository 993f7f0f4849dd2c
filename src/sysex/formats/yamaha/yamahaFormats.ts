import type { SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { DX7_FORMAT, TX7_PERFORMANCE_FORMAT } from './dx7';
import { DX7II_FORMAT, TX802_FORMAT } from './dx7ii';
import { FB01_FORMAT } from './fb01';
import { FOUR_OP_FORMAT } from './fourOp';
import { FS1R_FORMAT } from './fs1r';
import { OTHER_YAMAHA_FORMAT } from './otherModels';
import { REFACE_DX_FORMAT } from './refaceDx';
import { TX81Z_PERFORMANCE_FORMAT } from './tx81zPerformance';
import { XG_FORMAT } from './xg';

export const YAMAHA_FORMATS: readonly SysexFormat[] = [
  DX7_FORMAT,
  TX7_PERFORMANCE_FORMAT,
  DX7II_FORMAT,
  TX802_FORMAT,
  FOUR_OP_FORMAT,
  TX81Z_PERFORMANCE_FORMAT,
  REFACE_DX_FORMAT,
  FB01_FORMAT,
  FS1R_FORMAT,
  XG_FORMAT,
  OTHER_YAMAHA_FORMAT,
];
