import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { Card } from '@/src/components/common/Card';
import { formatDateTime } from '@/src/components/common/dates';
import { FactRow } from '@/src/components/common/FactRow';
import { Row } from '@/src/components/common/Row';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { formatByteCount, formatCount, formatInteger } from '@/src/sysex/quantities';
import type { BackupPreview } from '@/src/workspace/backup/types';
import { BACKUP_SECURITY_NOTE, describeProblem } from './backupText';
import { RecordCountStrip } from './RecordCountStrip';

export function BackupPreviewCards({ preview }: { preview: BackupPreview }): ReactElement {
  const { file, header, plan, isChecksumValid, problems, problemCount } = preview;
  return (
    <>
      {!isChecksumValid && (
        <Banner
          kind="warning"
          title="The checksum does not match"
          message="This file was damaged or edited after it was exported. Use another copy if you have one. You can still restore what is readable."
        />
      )}
      <RecordCountStrip
        entryCount={plan.entries.length}
        sendSetCount={plan.sendSets.length}
        snapshotCount={plan.snapshots.length}
        receiptCount={plan.receiptLineNumbers.size}
      />
      {problemCount > 0 && (
        <Card title="Problems" accessory={formatInteger(problemCount)}>
          {problems.map((problem, index) => (
            <Row key={index} {...describeProblem(problem)} />
          ))}
          {problemCount > problems.length && (
            <Row title={`And ${formatCount(problemCount - problems.length, 'other')}`} tone="secondary" />
          )}
        </Card>
      )}
      <Card title="Backup file">
        <FactRow label="Name" value={file.name} />
        <FactRow label="Exported" value={header ? formatDateTime(header.createdAt) : 'Unreadable'} />
        <FactRow
          label="Checksum"
          value={
            <StatusLabel
              label={isChecksumValid ? 'Checksum OK' : 'Bad checksum'}
              tone={isChecksumValid ? 'success' : 'warning'}
            />
          }
        />
        <FactRow label="Messages" value={formatInteger(preview.messageCount)} />
        <FactRow label="Pacing profiles" value={formatInteger(plan.profiles.length)} />
        <FactRow label="Size" value={formatByteCount(file.byteCount)} />
        <FactRow label="App version" value={header?.appVersion ?? 'Unreadable'} />
      </Card>
      <Card title="Merge or replace">
        <Row
          title="Merge keeps what you have"
          detail="It adds what is missing, and combines tags, notes and stars."
        />
        <Row
          title="Replace returns to the backup"
          detail="Your current workspace is set aside, and you can bring it back."
        />
      </Card>
      <Banner kind="info" message={BACKUP_SECURITY_NOTE} />
    </>
  );
}
