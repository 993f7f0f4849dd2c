import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card, CardBody } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { openSheet } from '@/src/components/overlays/openSheet';
import { MidiAccessBanner } from '@/src/components/ports/MidiAccessBanner';
import { OpenMonitorButton } from '@/src/components/requests/OpenMonitorButton';
import { PanelDumpSteps } from '@/src/components/requests/PanelDumpSteps';
import { RequestTargetCard } from '@/src/components/requests/RequestTargetCard';
import { StepsCard } from '@/src/components/requests/StepsCard';
import { useRequestTarget } from '@/src/components/requests/useRequestTarget';
import { PostponedReviewBanner } from '@/src/components/review/PostponedReviewBanner';
import { useInstrumentBackupActions, useLatestBackupSession } from '@/src/context/instrumentBackup';
import { findInstrument, type Instrument } from '@/src/sysex/instruments/instruments';
import { formatCount } from '@/src/sysex/quantities';
import { countMissingParts, createInstrumentBackup } from '@/src/transfer/instrumentBackup/instrumentBackup';
import { findInstrumentByModel } from '@/src/transfer/requests/requestTargets';
import { InstrumentPicker } from './InstrumentPicker';

const TITLE = 'Back up an instrument';

function describeBackupContent({ backup, backupOmits }: Instrument): string {
  const contents = backup.map(({ label, slots }) =>
    (slots ? formatCount(slots.count, slots.label) : label).toLowerCase(),
  );
  return `Saved as one library entry: ${contents.join(', ')}.${backupOmits ? ` It does not include ${backupOmits}.` : ''}`;
}

function UnfinishedBackupBanner({ instrument }: { instrument: Instrument }): ReactElement | null {
  const session = useLatestBackupSession(instrument);
  if (!session || !(session.hasSaveFailed || (session.entryId && countMissingParts(session.backup) > 0)))
    return null;
  const openResult = (): void =>
    router.push({ pathname: '/instrument-backup-result', params: { instrumentId: instrument.id } });
  return (
    <Banner
      kind="warning"
      message={`Your last ${instrument.name} backup is incomplete.`}
      actions={[{ label: 'Finish it', onPress: openResult }]}
    />
  );
}

function showInstrument({ id }: Instrument): void {
  router.setParams({ instrumentId: id });
}

interface BackupFormProps {
  instrument: Instrument;
  instrumentRow: ReactNode;
  destinationId?: string;
}

function BackupForm({ instrument, instrumentRow, destinationId }: BackupFormProps): ReactElement {
  const fields = useRequestTarget(instrument, instrument.backup[0], destinationId);
  const { reviewBackup } = useInstrumentBackupActions();

  async function openReview(): Promise<void> {
    const target = await fields.completeTarget();
    if (target) reviewBackup({ backup: createInstrumentBackup(target), entryId: null });
  }

  return (
    <Screen title={TITLE} footer={<Button grow variant="primary" label="Back up…" onPress={openReview} />}>
      <MidiAccessBanner />
      <PostponedReviewBanner />
      <UnfinishedBackupBanner instrument={instrument} />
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
};

export function InstrumentBackupScreen({
  instrumentId = '',
  model,
  destinationId,
}: InstrumentBackupParams): ReactElement {
  const instrument = findInstrument(instrumentId) ?? findInstrumentByModel(model);

  async function changeInstrument(): Promise<void> {
    const choice = await openSheet<Instrument>({
      title: 'Choose an instrument',
      layout: 'list',
      renderContent: (close) => <InstrumentPicker suggestedModel={model} onPick={close} />,
    });
    if (choice) showInstrument(choice);
  }

  if (!instrument) {
    return (
      <Screen title={TITLE} scroll={false}>
        <InstrumentPicker suggestedModel={model} onPick={showInstrument} />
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
      />
    );
  }
  return (
    <Screen title={TITLE} footer={<OpenMonitorButton />}>
      <MidiAccessBanner />
      <PostponedReviewBanner />
      <Card title="Instrument">{instrumentRow}</Card>
      <Banner
        kind="info"
        message="Sevenbit cannot request a backup that would restore this instrument. Start a dump on its panel, and save it from the Monitor."
      />
      <PanelDumpSteps instrument={instrument} />
    </Screen>
  );
}
