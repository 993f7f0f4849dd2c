import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { CheckRow, Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { pickOption } from '@/src/components/overlays/pickOption';
import { MidiAccessBanner } from '@/src/components/ports/MidiAccessBanner';
import type { SlotField } from '@/src/sysex/descriptors/instrumentDescriptor';
import { findInstrument, type Instrument } from '@/src/sysex/instruments/instruments';
import { buildPresetSteps } from '@/src/transfer/review/reviewRequest';
import { OpenMonitorButton } from './OpenMonitorButton';
import { PanelDumpSteps } from './PanelDumpSteps';
import { RequestBytesCard } from './RequestBytesCard';
import { RequestTargetCard } from './RequestTargetCard';
import { StepsCard } from './StepsCard';
import { useRequestTarget } from './useRequestTarget';
import { useReviewRequest } from './useReviewRequest';

interface SlotRowProps {
  field: SlotField;
  slotIndex: number;
  onChange(slotIndex: number): void;
}

function SlotRow({ field, slotIndex, onChange }: SlotRowProps): ReactElement {
  async function pickSlot(): Promise<void> {
    const options = Array.from({ length: field.count }, (_, value) => ({
      value,
      label: field.formatSlot(value),
    }));
    onChange((await pickOption({ title: field.label, options, selectedValue: slotIndex })) ?? slotIndex);
  }
  return <Row title={field.label} value={field.formatSlot(slotIndex)} onPress={pickSlot} />;
}

function PresetScreen({ instrument }: { instrument: Instrument }): ReactElement {
  const [{ preset, slotIndex }, setChoice] = useState({ preset: instrument.requests[0], slotIndex: 0 });
  const fields = useRequestTarget(instrument, preset);
  const reviewRequest = useReviewRequest();

  async function openReview(): Promise<void> {
    const target = await fields.completeTarget();
    if (target) reviewRequest(target, preset, slotIndex);
  }

  const openBackup = (): void =>
    router.push({ pathname: '/instrument-backup', params: { instrumentId: instrument.id } });
  return (
    <Screen
      title={instrument.name}
      rightActions={instrument.backup.length > 0 ? [{ label: 'Back up', onPress: openBackup }] : []}
      footer={<Button grow variant="primary" label="Send…" onPress={openReview} />}
    >
      <MidiAccessBanner />
      <RequestTargetCard fields={fields} />
      <Card title="Request">
        {instrument.requests.map((option) => (
          <CheckRow
            key={option.id}
            role="radio"
            title={option.label}
            checked={option === preset}
            onChange={() => option !== preset && setChoice({ preset: option, slotIndex: 0 })}
          />
        ))}
      </Card>
      {preset.slots && (
        <Card>
          <SlotRow
            field={preset.slots}
            slotIndex={slotIndex}
            onChange={(index) => setChoice({ preset, slotIndex: index })}
          />
        </Card>
      )}
      <RequestBytesCard steps={buildPresetSteps(preset, { channel: fields.channel, slotIndex })} />
      <StepsCard title="Set up the instrument" steps={instrument.setupSteps} />
      <StepsCard title="Or dump from the panel" steps={instrument.panelSteps} />
    </Screen>
  );
}

export function RequestScreen({ instrumentId }: { instrumentId: string }): ReactElement {
  const instrument = findInstrument(instrumentId);
  if (!instrument) {
    return (
      <MissingScreen
        subject="instrument"
        action={{ label: 'Choose an instrument', onPress: () => router.dismissTo('/requests') }}
      />
    );
  }
  if (instrument.requests.length > 0) return <PresetScreen key={instrument.id} instrument={instrument} />;
  return (
    <Screen title={instrument.name} footer={<OpenMonitorButton />}>
      <MidiAccessBanner />
      <PanelDumpSteps instrument={instrument} />
    </Screen>
  );
}
