import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, type ButtonAction } from '@/src/components/common/Button';
import { Card, CardBand, CardSegment } from '@/src/components/common/Card';
import { EmptyState } from '@/src/components/common/EmptyState';
import { LoadingState } from '@/src/components/common/LoadingState';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { ScreenList } from '@/src/components/common/ScreenList';
import { ValueStrip } from '@/src/components/common/ValueStrip';
import { getEntryHref } from '@/src/components/entry/getEntryHref';
import { SummaryLine } from '@/src/components/inspector/SummaryLine';
import {
  useInstrumentBackupActions,
  useLatestBackupSession,
  type BackupSession,
} from '@/src/context/instrumentBackup';
import { useResumeReviewAction } from '@/src/context/postponedReview';
import { useEntry } from '@/src/context/workspace';
import { findInstrument, type Instrument } from '@/src/sysex/instruments/instruments';
import { formatInteger } from '@/src/sysex/quantities';
import {
  countMissingParts,
  listMissingRanges,
  type MissingReason,
} from '@/src/transfer/instrumentBackup/instrumentBackup';
import { BackupOutcomeBanner } from './BackupOutcomeBanner';

const TITLE = 'Instrument backup';

const REASON_LABELS: Record<MissingReason, string> = {
  pending: 'The backup stopped before this arrived',
  'no-reply': 'No reply',
  incomplete: 'Only part of the reply arrived',
  damaged: 'Arrived damaged',
  ambiguous: 'The reply may have come from another slot',
  unselected: 'The instrument did not change sound',
};

function openEntry(id: string): void {
  router.push(getEntryHref(id), { withAnchor: true });
}

function openBackupForm({ backup: { instrument, destinationId } }: BackupSession): void {
  router.dismissTo({
    pathname: '/instrument-backup',
    params: { instrumentId: instrument.id, destinationId },
  });
}

function usePrimaryAction(session: BackupSession): ButtonAction {
  const { reviewBackup, saveBackup } = useInstrumentBackupActions();
  const { backup, entryId, hasSaveFailed } = session;
  const resumeAction = useResumeReviewAction();
  if (hasSaveFailed) return { label: 'Save again', onPress: () => saveBackup(session) };
  if (!entryId) return { label: 'Check settings and try again', onPress: () => openBackupForm(session) };
  if (countMissingParts(backup) > 0)
    return { label: 'Request what is missing…', onPress: () => reviewBackup(session) };
  return resumeAction ?? { label: 'Open the entry', onPress: () => openEntry(entryId) };
}

function SessionScreen({ session }: { session: BackupSession }): ReactElement {
  const primaryAction = usePrimaryAction(session);
  const entry = useEntry(session.entryId);
  const { backup } = session;
  const missingCount = countMissingParts(backup);
  const missingRanges = listMissingRanges(backup);
  return (
    <Screen title={TITLE} scroll={false} footer={<Button grow variant="primary" {...primaryAction} />}>
      <ScreenList
        data={missingRanges}
        renderItem={({ item, index }) => (
          <>
            {index === 0 && <CardBand title="Missing" />}
            <CardSegment isLast={index === missingRanges.length - 1}>
              <Row title={item.label} detail={REASON_LABELS[item.reason]} />
            </CardSegment>
          </>
        )}
        header={
          <>
            <BackupOutcomeBanner {...session} />
            {entry && (
              <>
                <ValueStrip
                  values={[
                    { label: 'Expected', value: formatInteger(backup.parts.length) },
                    { label: 'Received', value: formatInteger(backup.parts.length - missingCount) },
                    {
                      label: 'Missing',
                      value: formatInteger(missingCount),
                      tone: missingCount > 0 ? 'warning' : 'success',
                    },
                  ]}
                />
                <Card title="In your library">
                  <Row title={entry.name} onPress={() => openEntry(entry.id)}>
                    <SummaryLine summary={entry.summary} />
                  </Row>
                </Card>
              </>
            )}
          </>
        }
      />
    </Screen>
  );
}

function NoSessionScreen(): ReactElement {
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="backup"
        title="No backup to show"
        message="The backups that you have kept are in your library, tagged “backup”."
        actions={[{ label: 'Back up an instrument', onPress: () => router.dismissTo('/instrument-backup') }]}
      />
    </Screen>
  );
}

function LatestSessionScreen({ instrument }: { instrument: Instrument }): ReactElement {
  const session = useLatestBackupSession(instrument);
  if (session === undefined) {
    return (
      <Screen title={TITLE}>
        <LoadingState label="Opening the backup" />
      </Screen>
    );
  }
  return session ? <SessionScreen session={session} /> : <NoSessionScreen />;
}

export function BackupResultScreen({ instrumentId = '' }: { instrumentId?: string }): ReactElement {
  const instrument = findInstrument(instrumentId);
  return instrument ? <LatestSessionScreen instrument={instrument} /> : <NoSessionScreen />;
}
