import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { Screen } from '@/src/components/common/Screen';
import { ScreenScroll } from '@/src/components/common/ScreenScroll';
import { BackupOverview } from './BackupOverview';
import { BackupPreviewCards } from './BackupPreviewCards';
import { useBackupRestore } from './useBackupRestore';
import { useExportBackup } from './useExportBackup';

export function BackupScreen(): ReactElement {
  const exportBackup = useExportBackup();
  const { preview, refusalCause, chooseFile, closePreview, mergeBackup, replaceWorkspace } =
    useBackupRestore();

  // Each key starts its content at the top, where the checksum warning or the refusal is.
  if (preview) {
    return (
      <Screen
        title="Backup preview"
        scroll={false}
        rightActions={[{ label: 'Cancel', onPress: closePreview }]}
        footer={
          <>
            <Button grow label="Merge" onPress={() => mergeBackup(preview)} />
            <Button grow variant="primary" label="Replace…" onPress={() => replaceWorkspace(preview)} />
          </>
        }
      >
        <ScreenScroll key="preview">
          <BackupPreviewCards preview={preview} />
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <Screen
      title="Backup"
      scroll={false}
      footer={<Button grow variant="primary" icon="share" label="Export backup" onPress={exportBackup} />}
    >
      <ScreenScroll key={refusalCause}>
        <BackupOverview refusalCause={refusalCause} onChooseFile={chooseFile} />
      </ScreenScroll>
    </Screen>
  );
}
