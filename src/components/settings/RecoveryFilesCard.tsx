import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Banner } from '@/src/components/common/Banner';
import { Card, CardBody } from '@/src/components/common/Card';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';
import { useRunTask } from '@/src/context/foregroundTask';
import { useServices } from '@/src/context/services';
import { useWorkspaceState } from '@/src/context/workspace';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { formatByteCount, formatInteger } from '@/src/sysex/quantities';

export function RecoveryFilesCard(): ReactElement | null {
  const { recoveryFiles, files } = useServices();
  const runTask = useRunTask();
  // Each new recovery file replaces the notice.
  const recoveryNotice = useWorkspaceState((state) => state.recoveryNotice);
  const listing = useAsyncValue(recoveryNotice, () => recoveryFiles.listFiles());

  function shareRecoveryFile(name: string): void {
    void runTask(
      { title: 'Sharing recovery file', failureMessage: 'The recovery file could not be shared.' },
      () =>
        files.shareFile({
          name: `sevenbit-recovery-${name}`,
          mimeType: 'text/plain',
          writeContent: async (writeChunk) =>
            writeChunk(new TextEncoder().encode(await recoveryFiles.readFile(name))),
        }),
    );
  }

  if (listing.status === 'loading') return null;
  if (listing.status === 'error') {
    return (
      <Banner
        kind="error"
        message="The recovery files could not be listed."
        actions={[{ label: 'Try again', onPress: listing.retry }]}
      />
    );
  }
  return (
    <Card
      title="Recovery files"
      accessory={listing.value.length > 0 ? formatInteger(listing.value.length) : 'None'}
    >
      {listing.value.map(({ name, byteCount }) => (
        <Row
          key={name}
          title={name}
          detail={formatByteCount(byteCount)}
          trailing={
            <IconButton icon="share" label={`Share ${name}`} onPress={() => shareRecoveryFile(name)} />
          }
        />
      ))}
      <CardBody>
        <AppText variant="detail">
          When saved data turns out to be damaged, Sevenbit keeps an exact copy of it here.
        </AppText>
      </CardBody>
    </Card>
  );
}
