import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { CABLE_TEST_ACTION, NoReplyBanner } from '@/src/components/monitor/NoReplyBanner';
import type { BackupSession } from '@/src/context/instrumentBackup';
import { getPortKeyName } from '@/src/midi/portKeys';
import { countMissingParts } from '@/src/transfer/instrumentBackup/instrumentBackup';

export function BackupOutcomeBanner({ backup, entryId, hasSaveFailed }: BackupSession): ReactElement {
  const { instrument, destinationId, channel, parts } = backup;
  const statuses = new Set(parts.map(({ status }) => status));
  const hasDamage = statuses.has('damaged') || statuses.has('incomplete');
  if (hasSaveFailed) {
    return (
      <Banner
        kind="error"
        title="The backup was not saved"
        message="What arrived is still here. Save it again before you close Sevenbit."
      />
    );
  }
  if (countMissingParts(backup) === 0) {
    const omission = instrument.backupOmits ? ` It does not include ${instrument.backupOmits}.` : '';
    return (
      <Banner
        kind="success"
        title="Backup complete"
        message={`To restore the instrument, send this entry to it.${omission}`}
      />
    );
  }
  if (statuses.has('unselected')) {
    return (
      <Banner
        kind="error"
        title="Every slot returned the same sound"
        message={`Those slots were not saved: restoring them would replace your sounds with that one. Check that the instrument receives Program Change on channel ${channel}.`}
      />
    );
  }
  if (!entryId && !hasDamage && statuses.has('no-reply')) {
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
        entryId
          ? 'What arrived intact is saved in your library.'
          : 'Nothing arrived intact, so nothing was saved.'
      }
      actions={hasDamage ? [CABLE_TEST_ACTION] : []}
    />
  );
}
