import type { ReactElement } from 'react';
import { create } from 'zustand';
import { AppText } from '@/src/components/common/AppText';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card, CardBody } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { SegmentedControl } from '@/src/components/common/SegmentedControl';
import { SliderField } from '@/src/components/common/SliderField';
import { Stepper } from '@/src/components/common/Stepper';
import { MidiAccessBanner } from '@/src/components/ports/MidiAccessBanner';
import { PortRow } from '@/src/components/ports/PortRow';
import { usePorts } from '@/src/context/ports';
import { dismissToast, showToast } from '@/src/context/toast';
import { useIsTransferRunning } from '@/src/context/transfer';
import { useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import { useAudition } from '@/src/hooks/useAudition';
import { resolveDestination, type ConnectedPort } from '@/src/midi/portKeys';
import { playHaptic } from '@/src/services/haptics';
import { formatHexBytes } from '@/src/sysex/hex';
import { buildAuditionMessages } from '@/src/transfer/audition';
import { describeTransportError } from '@/src/transfer/runner/stopReasons';
import { describeAction, getFormAction, getMaximumNote, INITIAL_AUDITION_FORM } from './auditionForm';

const ACTION_OPTIONS = [
  { value: 'note', label: 'Note' },
  { value: 'chord', label: 'Chord' },
  { value: 'program', label: 'Program' },
  { value: 'allNotesOff', label: 'All Notes Off' },
] as const;

/** Keeps the form between visits to the screen. */
const useFormStore = create(() => INITIAL_AUDITION_FORM);
const updateForm = useFormStore.setState;

export function AuditionScreen(): ReactElement {
  const audition = useAudition();
  const form = useFormStore();
  const { destinations } = usePorts();
  const isTransferRunning = useIsTransferRunning();
  const workspace = useWorkspace();
  const destinationId = useWorkspaceState(
    ({ preferences }) =>
      preferences.lastDestinationId ?? preferences.sendChoices.at(0)?.destinationId ?? null,
  );

  const resolution = destinationId ? resolveDestination(destinationId, destinations) : null;
  const destination = resolution?.status === 'connected' ? resolution.port : null;
  const action = getFormAction(form);
  const description = describeAction(action, form.channel);
  const { startMessages, releaseMessages } = buildAuditionMessages(form.channel, action);

  async function sendAction(port: ConnectedPort): Promise<void> {
    dismissToast();
    playHaptic('confirm');
    try {
      const isSent = await audition.playAction(port.id, form.channel, action);
      if (isSent) showToast({ message: `Sent ${description.title} to ${port.label}.` });
    } catch (error) {
      playHaptic('failure');
      showToast({ kind: 'error', message: describeTransportError(error, port.label).text });
    }
  }

  return (
    <Screen
      title="Audition"
      footer={
        <Button
          grow
          variant="primary"
          label="Confirm and send"
          disabled={!destination || isTransferRunning}
          onPress={() => destination && sendAction(destination)}
        />
      }
    >
      <MidiAccessBanner />
      {isTransferRunning && (
        <Banner
          kind="warning"
          message="A transfer is running, and a note would interrupt it. Audition is back when it ends."
        />
      )}
      <Card title="Destination">
        <PortRow
          portKey={destinationId}
          onChange={(lastDestinationId) => workspace.updatePreferences({ lastDestinationId })}
        />
        <CardBody>
          <Stepper
            label="MIDI channel"
            value={form.channel}
            minimum={1}
            maximum={16}
            onChange={(channel) => updateForm({ channel })}
          />
        </CardBody>
      </Card>
      <SegmentedControl
        label="Action"
        options={ACTION_OPTIONS}
        value={form.actionType}
        onChange={(actionType) => updateForm({ actionType })}
      />
      {'note' in action && (
        <Card padded>
          <SliderField
            label={action.type === 'chord' ? 'Root note' : 'Note number'}
            value={action.note}
            minimum={0}
            maximum={getMaximumNote(action.type)}
            onChange={(note) => updateForm({ note })}
          />
        </Card>
      )}
      {action.type === 'program' && (
        <Card padded>
          <SliderField
            label="Program number"
            value={action.program}
            minimum={0}
            maximum={127}
            onChange={(program) => updateForm({ program })}
          />
        </Card>
      )}
      <Card title="Will send">
        <Row {...description}>
          <AppText variant="monoDetail">
            {[...startMessages, ...releaseMessages].map((bytes) => formatHexBytes(bytes)).join(' · ')}
          </AppText>
        </Row>
      </Card>
    </Screen>
  );
}
