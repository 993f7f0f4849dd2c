import { createBankedFormatter, padNumber, type SlotFormatter } from '@/src/sysex/formats/slotLabels';
import { formatHexBytes } from '@/src/sysex/hex';

/** One model of the program dump protocol that Sequential and recent Oberheim instruments share. */
export interface SequentialModel {
  id: string;
  name: string;
  /** Oberheim models have their own manufacturer ID. */
  isOberheim?: boolean;
  modelId: number;
  /** The ID of a module or keyboard version. */
  alternateId?: number;
  /** The version that is addressed by `alternateId`. Omitted when it also answers to `modelId`. */
  alternateName?: string;
  /** Length of a program dump. */
  messageLength: number;
  /** Data offsets of the names of layer A and, if there is one, layer B. */
  nameOffsets: readonly number[];
  /** Default 20. */
  nameLength?: number;
  bankCount: number;
  bankSize: number;
  /** Default: bankCount. */
  writableBankCount?: number;
  /** Default: `numbered`. */
  slotStyle?: 'numbered' | 'user-factory' | 'continuous' | 'group-bank-program';
  /** What Sequential documents. */
  published: 'layout-and-name' | 'layout' | 'nothing';
}

// prettier-ignore
export const SEQUENTIAL_MODELS: readonly SequentialModel[] = [
  { id: 'prophet-08', name: "Prophet '08", modelId: 0x23, alternateId: 0x24, messageLength: 446,
    nameOffsets: [184], nameLength: 16, bankCount: 2, bankSize: 128, published: 'layout-and-name' },
  { id: 'mopho', name: 'Mopho', modelId: 0x25, alternateId: 0x27, alternateName: 'Mopho Keyboard and SE',
    messageLength: 300, nameOffsets: [184], nameLength: 16, bankCount: 3, bankSize: 128, published: 'layout' },
  { id: 'tetra', name: 'Tetra', modelId: 0x26, messageLength: 446,
    nameOffsets: [184], nameLength: 16, bankCount: 4, bankSize: 128, published: 'layout' },
  { id: 'mopho-x4', name: 'Mopho x4', modelId: 0x29, messageLength: 300,
    nameOffsets: [184], nameLength: 16, bankCount: 4, bankSize: 128, published: 'layout' },
  { id: 'prophet-12', name: 'Prophet 12', modelId: 0x2a, alternateId: 0x2b, messageLength: 1178,
    nameOffsets: [402, 914], bankCount: 8, bankSize: 99, slotStyle: 'user-factory', published: 'layout' },
  { id: 'pro-2', name: 'Pro 2', modelId: 0x2c, messageLength: 1178,
    nameOffsets: [378], bankCount: 8, bankSize: 99, slotStyle: 'user-factory', published: 'layout' },
  { id: 'prophet-6', name: 'Prophet-6', modelId: 0x2d, messageLength: 1178,
    nameOffsets: [107], bankCount: 10, bankSize: 100, slotStyle: 'continuous', published: 'layout' },
  { id: 'ob-6', name: 'OB-6', modelId: 0x2e, messageLength: 1178,
    nameOffsets: [107], bankCount: 10, bankSize: 100, slotStyle: 'continuous', published: 'layout' },
  { id: 'rev2', name: 'Prophet Rev2', modelId: 0x2f, messageLength: 2346,
    nameOffsets: [235, 1259], bankCount: 8, bankSize: 128, slotStyle: 'user-factory', published: 'layout' },
  { id: 'prophet-x', name: 'Prophet X', modelId: 0x30, messageLength: 4690,
    nameOffsets: [418, 2466], bankCount: 8, bankSize: 128, slotStyle: 'user-factory', published: 'layout' },
  { id: 'pro-3', name: 'Pro 3', modelId: 0x31, messageLength: 4695, nameOffsets: [321],
    bankCount: 8, bankSize: 128, writableBankCount: 4, slotStyle: 'user-factory', published: 'layout' },
  { id: 'prophet-5', name: 'Prophet-5/10', modelId: 0x32, alternateId: 0x33, messageLength: 159,
    nameOffsets: [65], bankCount: 10, bankSize: 40, slotStyle: 'group-bank-program', published: 'layout' },
  { id: 'take-5', name: 'Take 5', modelId: 0x35, messageLength: 4695,
    nameOffsets: [195], bankCount: 16, bankSize: 16, published: 'layout' },
  { id: 'trigon-6', name: 'Trigon-6', modelId: 0x39, messageLength: 1178,
    nameOffsets: [116], bankCount: 10, bankSize: 100, slotStyle: 'continuous', published: 'nothing' },
  { id: 'fourm', name: 'Fourm', modelId: 0x3b, messageLength: 4695,
    nameOffsets: [89], bankCount: 4, bankSize: 128, published: 'nothing' },
  { id: 'ob-x8', name: 'OB-X8', isOberheim: true, modelId: 0x58, alternateId: 0x59, messageLength: 599,
    nameOffsets: [102], bankCount: 6, bankSize: 128, published: 'nothing' },
  { id: 'teo-5', name: 'TEO-5', isOberheim: true, modelId: 0x5a, messageLength: 4695,
    nameOffsets: [159], bankCount: 16, bankSize: 16, published: 'nothing' },
];

/** Returns the manufacturer ID and the model ID in hexadecimal, for the main ID and then the alternate one. */
export function listModelCodes({ isOberheim, modelId, alternateId }: SequentialModel): string[] {
  const modelIds = alternateId === undefined ? [modelId] : [modelId, alternateId];
  return modelIds.map((id) => formatHexBytes([isOberheim ? 0x10 : 0x01, id]));
}

const USER_FACTORY_BANKS = ['U1', 'U2', 'U3', 'U4', 'F1', 'F2', 'F3', 'F4'];

export function createSlotFormatter({
  bankSize,
  slotStyle,
}: Pick<SequentialModel, 'bankSize' | 'slotStyle'>): SlotFormatter {
  if (slotStyle === 'continuous') return (slotIndex) => padNumber(slotIndex, 3);
  return createBankedFormatter(bankSize, (bank, program) => {
    if (slotStyle === 'group-bank-program') return `${bank + 1}${(program >> 3) + 1}${(program & 7) + 1}`;
    const bankLabel = (slotStyle === 'user-factory' && USER_FACTORY_BANKS[bank]) || bank + 1;
    return `${bankLabel}-${padNumber(program + 1, String(bankSize).length)}`;
  });
}
