import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Card, CardBody } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { useServices } from '@/src/context/services';

/** The Monitor's empty state: how to start a dump, and how to tell why none arrives. */
export function CaptureGuide(): ReactElement {
  const { supportsFragments } = useServices().midi.capabilities;
  return (
    <Card title="Nothing captured yet">
      <CardBody>
        <AppText>Start a dump on your instrument, or request one. It appears here as it arrives.</AppText>
        <AppText variant="detail">
          Nothing arriving? Play a note. If its source stays quiet, check the cable from the instrument’s MIDI
          OUT. If notes show but dumps do not, switch SysEx on in the instrument’s MIDI settings.
        </AppText>
        {!supportsFragments && (
          <AppText variant="detail">
            A browser reports a message only when it is complete, so progress and partial messages cannot be
            shown.
          </AppText>
        )}
      </CardBody>
      <Row
        icon="guide"
        title="Capture walkthrough"
        onPress={() => router.push('/walkthrough', { withAnchor: true })}
      />
    </Card>
  );
}
