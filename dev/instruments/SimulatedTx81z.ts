import { encodeText } from '../fixtures/bytes';
import { buildYamahaDump } from '../fixtures/yamaha';
import { createFactoryPatch, FIRST_PATCH_NUMBERS, repeatValues } from './factoryPatches';
import { hasExactBytes, hasPrefix, readYamahaDump } from './messageBytes';
import { SimulatedInstrument } from './SimulatedInstrument';

type MemoryArea = 'vced' | 'aced' | 'vmem' | 'pced' | 'pmem';

const AREA_FORMATS: Record<MemoryArea, { format: number; tag: number[] }> = {
  vced: { format: 0x03, tag: [] },
  vmem: { format: 0x04, tag: [] },
  aced: { format: 0x7e, tag: encodeText('LM  8976AE') },
  pced: { format: 0x7e, tag: encodeText('LM  8976PE') },
  pmem: { format: 0x7e, tag: encodeText('LM  8976PM') },
};

const VCED_MAX_VALUES = [
  ...repeatValues([31, 31, 31, 15, 15, 99, 3, 7, 1, 7, 99, 63, 6], 4),
  ...[7, 7, 99, 99, 20, 20, 1, 3, 7, 3, 48],
  ...repeatValues([0], 30),
];
const VMEM_MAX_VALUES = [
  ...repeatValues([31, 31, 31, 15, 15, 99, 127, 99, 63, 6], 4),
  ...[127, 99, 99, 20, 20, 127, 48, 12],
  ...repeatValues([0], 25),
  ...repeatValues([7, 127], 4),
  ...repeatValues([0], 47),
];
const PCED_MAX_VALUES = [
  ...repeatValues([1, 0, 31, 16, 0, 127, 14, 48, 99, 3, 3, 1], 8),
  ...repeatValues([0], 14),
];
const PMEM_MAX_VALUES = [...repeatValues([1, 31, 16, 0, 127, 14, 48, 99], 8), ...repeatValues([0], 12)];

function createRecords(
  count: number,
  firstNumber: number,
  maxValues: number[],
  nameOffset: number,
): Uint8Array {
  const data = new Uint8Array(count * maxValues.length);
  for (let index = 0; index < count; index++) {
    const record = createFactoryPatch(firstNumber + index, maxValues, { offset: nameOffset, length: 10 });
    data.set(record, index * maxValues.length);
  }
  return data;
}

export class SimulatedTx81z extends SimulatedInstrument {
  /** The data of each dump type, without its tag. */
  readonly memory: Record<MemoryArea, Uint8Array> = {
    vced: createRecords(1, FIRST_PATCH_NUMBERS.tx81z, VCED_MAX_VALUES, 77),
    aced: new Uint8Array(23),
    vmem: createRecords(32, FIRST_PATCH_NUMBERS.tx81z, VMEM_MAX_VALUES, 57),
    pced: createRecords(1, FIRST_PATCH_NUMBERS.tx81z + 32, PCED_MAX_VALUES, 100),
    pmem: createRecords(32, FIRST_PATCH_NUMBERS.tx81z + 32, PMEM_MAX_VALUES, 66),
  };
  private lastWrittenArea: MemoryArea | null = null;

  transmitPanelDump(): void {
    this.transmitAreas(['vmem']);
  }

  protected handleSysex(message: Uint8Array): void {
    for (const area of Object.keys(AREA_FORMATS) as MemoryArea[]) {
      const { format, tag } = AREA_FORMATS[area];
      if (hasExactBytes(message, [0xf0, 0x43, 0x20 + this.channel - 1, format, ...tag, 0xf7])) {
        this.transmitAreas(area === 'aced' ? ['aced', 'vced'] : [area]);
      }
      const data = readYamahaDump(message, this.channel, format, tag.length + this.memory[area].length);
      if (!data || !hasPrefix(data, tag)) continue;
      this.memory[area] = data.slice(tag.length);
      // A VCED that does not directly follow an ACED resets the additional voice data.
      if (area === 'vced' && this.lastWrittenArea !== 'aced') this.memory.aced = new Uint8Array(23);
      this.lastWrittenArea = area;
    }
  }

  private transmitAreas(areas: MemoryArea[]): void {
    this.transmitMessages(
      areas.map((area) => {
        const { format, tag } = AREA_FORMATS[area];
        return buildYamahaDump(format, [...tag, ...this.memory[area]], this.channel);
      }),
    );
  }
}
