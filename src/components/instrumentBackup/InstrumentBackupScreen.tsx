import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/src/components/common/AppText';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card, CardBody } from '@/src/components/common/Card';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { MidiAccessBanner } from '@/src/components/ports/MidiAccessBanner';
import { OpenMonitorButton } from '@/src/components/requests/OpenMonitorButton';
import { PanelDumpSteps } from '@/src/components/requests/PanelDumpSteps';
import { RequestTargetCard } from '@/src/components/requests/RequestTargetCard';
import { StepsCard } from '@/src/components/requests/StepsCard';
import { useRequestTarget } from '@/src/components/requests/useRequestTarget';
import { useBackupActions, useLatestBackupSession } from '@/src/context/instrumentBackup';
import { findInstrument, type Instrument } from '@/src/sysex/instruments';
import { formatCount } from '@/src/sysex/quantities';
import { countMissingParts, createInstrumentBackup } from '@/src/transfer/instrumentBackup/instrumentBackup';
import { findInstrumentByModel } from '@/src/transfer/requestTargets';

import { pickInstrument } from './pickInstrument';

const TITLE = 'Back up an instrument';

function describeBackupContent({ backup, backupOmits }: Instrument): string {
  const contents = backup.map(({ label, slots }) =>
    (slots ? formatCount(slots.count, slots.label) : label).toLowerCase(),
  );
  return `Saved as one library entry: ${contents.join(', ')}.${backupOmits ? ` It does not include ${backupOmits}.` : ''}`;
}

function UnfinishedBackupBanner(): ReactElement | null {
  const session = useLatestBackupSession();
  if (!session || !(session.hasSaveFailed || (session.entry && countMissingParts(session.backup) > 0)))
    return null;
  return (
    <Banner
      kind="warning"
      message={`Your last ${session.backup.instrument.name} backup is incomplete.`}
      actions={[{ label: 'Finish it', onPress: () => router.push('/instrument-backup-result') }]}
    />
  );
}

interface BackupFormProps {
  instrument: Instrument;
  instrumentRow: ReactNode;
  returnTo?: string;
  destinationId?: string;
}

function BackupForm({ instrument, instrumentRow, destinationId, returnTo }: BackupFormProps): ReactElement {
  const fields = useRequestTarget(instrument, instrument.backup[0], destinationId);
  const { reviewBackup } = useBackupActions();

  async function openReview(): Promise<void> {
    const target = await fields.completeTarget();
    if (target) reviewBackup({ backup: createInstrumentBackup(target), entry: null, returnTo });
  }

  return (
    <Screen title={TITLE} footer={<Button grow variant="primary" label="Back up…" onPress={openReview} />}>
      <MidiAccessBanner />
      <UnfinishedBackupBanner />
      <Card title="Instrument">
        {instrumentRow}
        <CardBody>
          <AppText variant="detail">{describeBackupContent(instrument)}</AppText>
        </CardBody>
      </Card>
      <RequestTargetCard fields={fields} />
      <StepsCard title="Set up the instrument" steps={instrument.setupSteps} />
    </Screen>
  );
}

export type InstrumentBackupParams = {
  instrumentId?: string;
  /** A model badge, used when there is no instrumentId. */
  model?: string;
  destinationId?: string;
  /** The link of a Review to offer after the backup. Any other link is ignored. */
  returnTo?: string;
};

export function InstrumentBackupScreen({
  instrumentId = '',
  model,
  destinationId,
  returnTo,
}: InstrumentBackupParams): ReactElement {
  const [instrument, setInstrument] = useState(
    () => findInstrument(instrumentId) ?? findInstrumentByModel(model),
  );

  async function changeInstrument(): Promise<void> {
    setInstrument((await pickInstrument(model)) ?? instrument);
  }

  if (!instrument) {
    return (
      <Screen title={TITLE}>
        <UnfinishedBackupBanner />
        <EmptyState
          icon="backup"
          title="Keep every sound"
          message="Sevenbit asks the instrument for each stored sound, checks it, and saves them all as one library entry."
          actions={[{ label: 'Choose an instrument', onPress: changeInstrument }]}
        />
      </Screen>
    );
  }
  const instrumentRow = (
    <Row
      title={instrument.name}
      detail={instrument.manufacturer}
      accessibilityLabel={`Change instrument: ${instrument.name} ${instrument.manufacturer}`}
      onPress={changeInstrument}
    />
  );
  if (instrument.backup.length > 0) {
    return (
      <BackupForm
        key={instrument.id}
        instrument={instrument}
        instrumentRow={instrumentRow}
        destinationId={destinationId}
        returnTo={String(returnTo).startsWith('/review?') ? String(returnTo) : undefined}
      />
    );
  }
  return (
    <Screen title={TITLE} footer={<OpenMonitorButton />}>
      <MidiAccessBanner />
      <Card title="Instrument">{instrumentRow}</Card>
      <Banner
        kind="info"
        message="Sevenbit cannot request a backup that would restore this instrument. Start a dump on its panel, and save it from the Monitor."
      />
      <PanelDumpSteps instrument={instrument} />
    </Screen>
  );
}
