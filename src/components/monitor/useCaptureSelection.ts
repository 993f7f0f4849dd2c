import { useState } from 'react';
import { findLatestTransmission, type Capture } from '@/src/midi/monitor/captures';

export interface CaptureSelection {
  ids: ReadonlySet<number>;
  /** In order of arrival. */
  captures: readonly Capture[];
  toggleCapture(capture: Capture): void;
  selectCaptures(captures: readonly Capture[]): void;
  resetSelection(): void;
}

/** Until the user chooses, and again after resetSelection, the unsaved part of the latest transmission is selected. */
export function useCaptureSelection(allCaptures: readonly Capture[]): CaptureSelection {
  const [chosenIds, setChosenIds] = useState<ReadonlySet<number> | null>(null);
  const captures = chosenIds
    ? allCaptures.filter(({ id }) => chosenIds.has(id))
    : findLatestTransmission(allCaptures).filter(({ isSaved }) => !isSaved);
  const ids = chosenIds ?? new Set(captures.map(({ id }) => id));
  const selectCaptures = (nextCaptures: readonly Capture[]): void =>
    setChosenIds(new Set(nextCaptures.map(({ id }) => id)));
  return {
    ids,
    captures,
    selectCaptures,
    toggleCapture: (capture) =>
      selectCaptures(
        ids.has(capture.id) ? captures.filter(({ id }) => id !== capture.id) : [...captures, capture],
      ),
    resetSelection: () => setChosenIds(null),
  };
}
