import type { SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { EVOLVER_FORMAT } from './evolver';
import { MODEL_EXTENSIONS } from './extensions';
import { SEQUENTIAL_MODELS } from './models';
import { createSequentialFormat } from './protocol';

export const SEQUENTIAL_FORMATS: readonly SysexFormat[] = [
  ...SEQUENTIAL_MODELS.map((model) => createSequentialFormat(model, MODEL_EXTENSIONS.get(model.id))),
  EVOLVER_FORMAT,
];
