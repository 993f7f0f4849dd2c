import { useMonitor } from '@/src/context/monitor';
import { useOpenReview } from '@/src/context/transfer';
import type { RequestPreset } from '@/src/sysex/descriptors/instrumentDescriptor';
import { buildPresetRequest } from '@/src/transfer/requests/presetRequest';
import type { RequestTarget } from '@/src/transfer/requests/requestTargets';

/** Returns a function that opens one request in Review and then shows its reply in the Monitor. */
export function useReviewRequest(): (
  target: RequestTarget,
  preset: RequestPreset,
  slotIndex: number,
) => void {
  const monitor = useMonitor();
  const openReview = useOpenReview();
  return (target, preset, slotIndex) =>
    openReview({
      ...buildPresetRequest(monitor, target, preset, slotIndex),
      nextScreen: { href: '/monitor', label: 'Open the Monitor' },
    });
}
