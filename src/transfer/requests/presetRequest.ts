import type { Monitor } from '@/src/midi/monitor/createMonitor';
import type { RequestPreset } from '@/src/sysex/descriptors/instrumentDescriptor';
import { buildPresetSteps, type ReviewRequest } from '../review/reviewRequest';
import { buildRequestItem, type RequestTarget } from './requestTargets';

/** Builds the review of one request. monitor captures the reply on any source, or reports that none came. */
export function buildPresetRequest(
  monitor: Monitor,
  target: RequestTarget,
  preset: RequestPreset,
  slotIndex: number,
): ReviewRequest {
  const { instrument, channel } = target;
  const title = `${instrument.name}: ${preset.label}`;
  const steps = buildPresetSteps(preset, { channel, slotIndex }).map((step) =>
    step.kind === 'sysex' && step.reply ? { ...step, reply: { ...step.reply, isShared: true } } : step,
  );
  let restoreSourceSelection = (): void => {};
  let hasReply = false;
  return {
    title,
    items: [buildRequestItem(target, preset, title, steps)],
    onStart() {
      monitor.setNotices({ unansweredRequest: null });
      restoreSourceSelection = monitor.includeIgnoredSources();
    },
    onReply({ messages }) {
      hasReply ||= messages.length > 0;
    },
    onFinish({ outcome, destinationNames: [destinationName] }) {
      restoreSourceSelection();
      if (outcome !== 'completed' || hasReply) return;
      monitor.setNotices({
        unansweredRequest: { destinationName, instrument, channel, channelField: preset.channel },
      });
    },
  };
}
