import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/src/components/common/Banner';
import { Button, type ButtonAction } from '@/src/components/common/Button';
import { Card, CardBand, CardSegment } from '@/src/components/common/Card';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { ScreenList } from '@/src/components/common/ScreenList';
import { ValueStrip } from '@/src/components/common/ValueStrip';
import { SummaryLine } from '@/src/components/inspector/SummaryLine';
import { NoReplyBanner } from '@/src/components/monitor/NoReplyBanner';
import { useBackupActions, useLatestBackupSession, type BackupSession } from '@/src/context/instrumentBackup';
import { useEntry } from '@/src/context/workspace';
import { getPortKeyName } from '@/src/midi/portKeys';
import { formatInteger } from '@/src/sysex/quantities';
import {
  countMissingParts,
  hasIgnoredProgramChanges,
  listMissingRanges,
  type MissingReason,
} from '@/src/transfer/instrumentBackup/instrumentBackup';

const TITLE = 'Instrument backup';

const REASON_LABELS: Record<MissingReason, string> = {
  pending: 'The backup stopped before this arrived',
  'no-reply': 'No reply',
  incomplete: 'Only part of the reply arrived',
  damaged: 'Arrived damaged',
  ambiguous: 'The reply may have belonged to the slot before',
};

function openEntry(id: string): void {
  router.push({ pathname: '/entry/[id]', params: { id } }, { withAnchor: true });
}

function openBackupForm({ backup: { instrument, destinationId }, returnTo }: BackupSession): void {
  router.dismissTo({
    pathname: '/instrument-backup',
    params: { instrumentId: instrument.id, destinationId, ...(returnTo && { returnTo }) },
  });
}

function OutcomeBanner({ backup, entry, hasSaveFailed }: BackupSession): ReactElement {
  const { instrument, destinationId, channel, parts } = backup;
  if (hasSaveFailed) {
    return (
      <Banner
        kind="error"
        title="The backup was not saved"
        message="What arrived is still here. Save it again before you close Sevenbit."
      />
    );
  }
  if (hasIgnoredProgramChanges(backup)) {
    return (
      <Banner
        kind="error"
        title="Every slot returned the same sound"
        message={`The instrument probably ignored Program Change on channel ${channel}. Nothing was saved, because restoring it would replace all your sounds with that one. Check the instrument’s receive channel.`}
      />
    );
  }
  if (countMissingParts(backup) === 0) {
    return (
      <Banner
        kind="success"
        title="Backup complete"
        message="To restore the instrument, send this entry to it."
      />
    );
  }
  const hasDamage = parts.some(({ status }) => status === 'damaged' || status === 'incomplete');
  if (!entry && !hasDamage && parts.some(({ status }) => status === 'no-reply')) {
    const channelField = instrument.backup[0].channel;
    return (
      <NoReplyBanner
        request={{ destinationName: getPortKeyName(destinationId), instrument, channelField, channel }}
      />
    );
  }
  return (
    <Banner
      kind="warning"
      title="Backup incomplete"
      message={
        entry
          ? 'What arrived intact is saved in your library.'
          : 'Nothing arrived intact, so nothing was saved.'
      }
      actions={
        hasDamage
          ? [{ label: 'Test the cable', onPress: () => router.push('/cable-test', { withAnchor: true }) }]
          : []
      }
    />
  );
}

function usePrimaryAction(session: BackupSession): ButtonAction {
  const { reviewBackup, saveBackup } = useBackupActions();
  const { backup, entry, hasSaveFailed, returnTo } = session;
  if (hasSaveFailed) return { label: 'Save again', onPress: () => saveBackup(session) };
  if (!entry) return { label: 'Check settings and try again', onPress: () => openBackupForm(session) };
  if (countMissingParts(backup) > 0)
    return { label: 'Request what is missing…', onPress: () => reviewBackup(session) };
  if (returnTo) return { label: 'Back to the transfer', onPress: () => router.push(returnTo as Href) };
  return { label: 'Open the entry', onPress: () => openEntry(entry.id) };
}

function PrimaryButton({ session }: { session: BackupSession }): ReactElement {
  return <Button grow variant="primary" {...usePrimaryAction(session)} />;
}

export function BackupResultScreen(): ReactElement {
  const session = useLatestBackupSession();
  const entry = useEntry(session?.entry?.id);
  if (!session) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="backup"
          title="No backup since Sevenbit opened"
          message="Earlier backups are in your library, tagged “backup”."
          actions={[
            { label: 'Back up an instrument', onPress: () => router.dismissTo('/instrument-backup') },
          ]}
        />
      </Screen>
    );
  }

  const { backup } = session;
  const missingCount = countMissingParts(backup);
  const missingRanges = listMissingRanges(backup);
  return (
    <Screen title={TITLE} scroll={false} footer={<PrimaryButton session={session} />}>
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
            <OutcomeBanner {...session} />
            {entry && (
              <>
                <ValueStrip
                  values={[
                    { label: 'Requests', value: formatInteger(backup.parts.length) },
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
