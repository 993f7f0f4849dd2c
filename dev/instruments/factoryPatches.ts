import { encodeText } from '../fixtures/bytes';

// At most 5 + 1 + 4 characters, so that every name fits the 10 characters of a Yamaha voice.
const ADJECTIVES = (
  'Amber Brisk Cedar Dusky Ember Foggy Glass Hazel Ivory Jade Keen Lunar Misty Neon Oaken Pale Quiet Rusty ' +
  'Slate Tidal Umber Vivid Warm Young Zinc Ashen Bold Coral Deep Faded Giant Husky Inky Lush Mossy North Opal'
).split(' ');
const NOUNS = (
  'Pad Bass Lead Keys Bell Harp Horn Reed Pipe Tine Clav Vibe Gong Drum Arp Saw Poly Mono Sync Wash Haze Glow ' +
  'Wind Rain Stab Lute Oboe Tuba Vox Wire Chip Comb Echo Fife Hum Loop Ping Ring Sub Wave'
).split(' ');

/** The two list lengths are coprime, so names are distinct for patchNumber in 0..1479. */
export function getFactoryPatchName(patchNumber: number): string {
  return `${ADJECTIVES[patchNumber % ADJECTIVES.length]} ${NOUNS[patchNumber % NOUNS.length]}`;
}

/** Each instrument numbers its patches from here, so that no two instruments share a name. */
export const FIRST_PATCH_NUMBERS = { prophet08: 0, dx7: 256, tx81z: 288, refaceDx: 352, deepMind12: 384 };

/** Returns reproducible pseudo-random parameters; the one at each index is at most maxValues[index]. */
function createParameters(seed: number, maxValues: readonly number[]): Uint8Array {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return Uint8Array.from(maxValues, (maxValue) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (state >>> 16) % (maxValue + 1);
  });
}

export function createFactoryPatch(
  patchNumber: number,
  maxValues: readonly number[],
  nameField: { offset: number; length: number },
): Uint8Array {
  const data = createParameters(patchNumber, maxValues);
  data.set(encodeText(getFactoryPatchName(patchNumber), nameField.length), nameField.offset);
  return data;
}

export function repeatValues(values: readonly number[], count: number): number[] {
  return Array.from({ length: count }, () => values).flat();
}
