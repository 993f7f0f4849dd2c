import type { ChecksumAlgorithm } from '@/src/sysex/descriptors/descriptor';
import { sumDataBytes } from '@/src/sysex/inspection/checksums';

/** The sum of the message bytes modulo 128. */
export const SUM_CHECKSUM: ChecksumAlgorithm = { label: 'Sum', compute: sumDataBytes };
