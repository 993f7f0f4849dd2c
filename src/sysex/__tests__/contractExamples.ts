import { computeComplementChecksum, createRandomIntegers } from '@/dev/fixtures/bytes';
import { resolveValue } from '../descriptors/descriptor';
import { compileHeaderPattern } from '../descriptors/headerPattern';
import { ALL_FORMATS } from '../formats/allFormats';
import { writeChecksums, writeUint14 } from '../inspection/checksums';
import { findMessageType, getTypeLengths, recognizeMessage } from '../registry';

const PREFIX_LENGTH = 20;
const VARIABLE_MESSAGE_LENGTH = 80;
const MAX_ATTEMPT_COUNT = 3000;
/** Values at which headers and address ranges tend to change meaning. */
const BOUNDARY_VALUES = [
  0, 0, 0, 1, 2, 3, 4, 5, 6, 7, 8, 0x10, 0x11, 0x12, 0x20, 0x40, 0x41, 0x42, 0x43, 0x7f,
];

/** Builds a valid message of a type from its descriptor, or returns null when no header tried selects it. */
export function buildExampleMessage(type) {
  const { values, masks } = compileHeaderPattern(type.header);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    // Seeded by the attempt alone, so that the parts of one dump get the same slot and channel.
    const getRandomInteger = createRandomIntegers(attempt);
    const prefix = Uint8Array.from({ length: PREFIX_LENGTH }, (_, offset) => {
      const value = attempt === 0 ? 0 : BOUNDARY_VALUES[getRandomInteger(BOUNDARY_VALUES.length - 1)];
      return (values[offset] ?? 0) | (value & ~(masks[offset] ?? 0));
    });
    const lengths = getTypeLengths(type, prefix);
    if (typeof type.lengths === 'function' && type.records && lengths.length === 0) continue;
    const bytes = new Uint8Array(lengths.length > 0 ? Math.max(...lengths) : VARIABLE_MESSAGE_LENGTH);
    const dataOffset = Math.min(
      Math.max(type.payload?.offset ?? PREFIX_LENGTH, values.length),
      PREFIX_LENGTH,
    );
    for (let offset = 0; offset < bytes.length; offset++) {
      bytes[offset] = offset < dataOffset ? prefix[offset] : getRandomInteger(0x7f);
    }
    bytes[bytes.length - 1] = 0xf7;
    if (type.byteCount) {
      writeUint14(bytes, resolveValue(type.byteCount.offset, bytes), bytes.length - type.byteCount.overhead);
    }
    if (findMessageType(bytes)?.type !== type) continue;
    writeChecksums(recognizeMessage(bytes));
    return bytes;
  }
  return null;
}

/** Builds Roland DT1 messages of up to 256 data bytes that fill a range of three-byte addresses. */
function buildAddressRange(modelId, highAddressByte, byteCount) {
  const getRandomInteger = createRandomIntegers(modelId);
  return Array.from({ length: Math.ceil(byteCount / 256) }, (_, index) => {
    const data = Array.from({ length: Math.min(256, byteCount - index * 256) }, () => getRandomInteger(0x3f));
    const body = [highAddressByte, index * 2, 0x00, ...data];
    return Uint8Array.of(0xf0, 0x41, 0x00, modelId, 0x12, ...body, computeComplementChecksum(body), 0xf7);
  });
}

function buildAlphaJunoBankMessage(firstSlotIndex) {
  const nibbles = new Array(256).fill(0x0f).map(createRandomIntegers(firstSlotIndex));
  return Uint8Array.of(0xf0, 0x41, 0x37, 0x00, 0x23, 0x20, 0x01, 0x00, firstSlotIndex, ...nibbles, 0xf7);
}

/** A format with groupDump needs its examples here, because they cannot be derived from its message types. */
const GROUPED_EXAMPLES = new Map([
  ['roland-d50', [buildAddressRange(0x14, 0x00, 448), buildAddressRange(0x14, 0x02, 3 * 448)]],
  ['roland-mt32', [buildAddressRange(0x16, 0x08, 2 * 256), buildAddressRange(0x16, 0x07, 14 * 38)]],
  ['roland-jd800', [buildAddressRange(0x3d, 0x00, 384), buildAddressRange(0x3d, 0x05, 3 * 384)]],
  ['roland-alpha-juno', [Array.from({ length: 16 }, (_, index) => buildAlphaJunoBankMessage(index * 4))]],
]);

/** Lists complete dumps of a format: each message type alone, and each layout with each of its alternatives. */
function listExampleDumps(format) {
  const layoutDumps = (format.dumpLayouts ?? []).flatMap(({ parts }) => {
    const orderedParts = [...parts].sort(
      (left, right) => (left.boundary === 'closes') - (right.boundary === 'closes'),
    );
    const variantCount = Math.max(...parts.map((part) => part.types.length));
    return Array.from({ length: variantCount }, (_, variant) =>
      orderedParts.map(({ types }) => buildExampleMessage(types[variant % types.length])),
    );
  });
  const recordDumps = format.messageTypes
    .filter((type) => type.records)
    .map((type) => [buildExampleMessage(type)])
    .filter((messages) => !format.groupDump?.(messages.map(recognizeMessage), 0));
  return [...recordDumps, ...layoutDumps, ...(GROUPED_EXAMPLES.get(format.id) ?? [])];
}

/** Returns [id, dumps] for each format that has patches. */
export function listPatchExamples() {
  return ALL_FORMATS.map((format) => [format.id, listExampleDumps(format), format]).filter(
    ([, dumps, format]) => dumps.length > 0 || format.groupDump,
  );
}
