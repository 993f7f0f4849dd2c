export type SlotFormatter = (slotIndex: number) => string;

export function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

export function formatOrdinal(index: number): string {
  return String(index + 1);
}

/** Formats 0..25 as "A".."Z", and a larger index as its 1-based number. */
export function formatLetter(index: number): string {
  return index < 26 ? String.fromCharCode(0x41 + index) : `${index + 1}-`;
}

/** Creates a formatter from `formatParts`, which receives the 0-based bank and the 0-based number in the bank. */
export function createBankedFormatter(
  bankSize: number,
  formatParts: (bank: number, number: number) => string,
): SlotFormatter {
  return (slotIndex) => formatParts(...splitSlotIndex(slotIndex, bankSize));
}

export function splitSlotIndex(slotIndex: number, bankSize: number): [bank: number, number: number] {
  return [Math.floor(slotIndex / bankSize), slotIndex % bankSize];
}

/** "11".."88", for panels with eight bank buttons and eight number buttons. */
export const formatOctalSlot = createBankedFormatter(8, (bank, number) => `${bank + 1}${number + 1}`);

/** "A11".."B88". */
export const formatGroupedOctalSlot = createBankedFormatter(
  64,
  (group, number) => formatLetter(group) + formatOctalSlot(number),
);

/** "A000".."A127" or "A001".."A128", by `firstNumber`. */
export function createLetterBankFormatter(firstNumber: 0 | 1): SlotFormatter {
  return createBankedFormatter(
    128,
    (bank, number) => formatLetter(bank) + padNumber(number + firstNumber, 3),
  );
}
