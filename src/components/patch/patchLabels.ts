import type { Href } from 'expo-router';

/** Pads a one-digit slot, so that names line up: "2" becomes "02". */
export function formatSlotLabel(slotLabel: string): string {
  return /^\d$/.test(slotLabel) ? `0${slotLabel}` : slotLabel;
}

export function formatPatchName(name: string | null): string {
  return name || 'No name';
}

/** Returns "02 GLASS EP". */
export function formatPatchTitle(slotLabel: string, name: string | null): string {
  return `${formatSlotLabel(slotLabel)} ${formatPatchName(name)}`;
}

export function getPatchHref(entryId: string, patchIndex: number): Href {
  return { pathname: '/patch/[entryId]', params: { entryId, index: patchIndex } };
}

export function getSameSoundHref(entryId: string, patchIndex: number): Href {
  return { pathname: '/duplicates', params: { entryId, patchIndex } };
}
