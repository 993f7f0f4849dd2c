import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Banner } from '@/src/components/common/Banner';
import { Card, CardBody } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { useWorkspaceState } from '@/src/context/workspace';
import type { BackupRefusalCause } from '@/src/workspace/backup/types';
import { BACKUP_SECURITY_NOTE, REFUSAL_TEXTS } from './backupText';
import { LastBackupRow } from './LastBackupRow';
import { PreviousWorkspaceCard } from './PreviousWorkspaceCard';
import { RecordCountStrip } from './RecordCountStrip';

interface BackupOverviewProps {
  refusalCause: BackupRefusalCause | null;
  onChooseFile(): void;
}

export function BackupOverview({ refusalCause, onChooseFile }: BackupOverviewProps): ReactElement {
  const { entries, sendSets, snapshots, receipts } = useWorkspaceState((state) => state);
  return (
    <>
      {refusalCause && <Banner kind="error" {...REFUSAL_TEXTS[refusalCause]} />}
      <RecordCountStrip
        entryCount={entries.length}
        sendSetCount={sendSets.length}
        snapshotCount={snapshots.length}
        receiptCount={receipts.length}
      />
      <Card title="Your workspace">
        <LastBackupRow />
        <CardBody>
          <AppText variant="detail">
            Your sounds are stored only on this device. A backup is one file with their exact bytes, your
            notes and tags, send sets, pacing profiles, snapshots and receipts. Keep it somewhere else.
          </AppText>
        </CardBody>
      </Card>
      <Card title="Restore">
        <Row
          icon="import"
          title="Import a backup"
          detail="See what is in it before anything changes"
          onPress={onChooseFile}
        />
      </Card>
      <PreviousWorkspaceCard />
      <Banner kind="info" message={BACKUP_SECURITY_NOTE} />
    </>
  );
}
