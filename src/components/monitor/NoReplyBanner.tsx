import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import type { ButtonAction } from '@/src/components/common/Button';
import type { UnansweredRequest } from '@/src/midi/monitor/createMonitor';

const CABLE_STEP =
  'A reply needs USB, or a second cable from the instrument’s MIDI OUT to the interface’s MIDI IN.';

export const CABLE_TEST_ACTION: ButtonAction = {
  label: 'Test the cable',
  onPress: () => router.push('/cable-test', { withAnchor: true }),
};

interface NoReplyBannerProps {
  request: UnansweredRequest;
  onDismiss?(): void;
}

/** Lists the usual reasons why an instrument does not answer. */
export function NoReplyBanner({ request, onDismiss }: NoReplyBannerProps): ReactElement {
  const { destinationName, instrument, channelField, channel } = request;
  const steps = [
    CABLE_STEP,
    ...(channelField ? [`${channelField.label} must be ${channel} on the instrument too.`] : []),
    ...instrument.setupSteps,
  ];
  return (
    <Banner
      kind="warning"
      title={`No reply from ${destinationName}`}
      message={steps.map((step) => `• ${step}`).join('\n')}
      actions={[CABLE_TEST_ACTION, ...(onDismiss ? [{ label: 'Dismiss', onPress: onDismiss }] : [])]}
    />
  );
}
