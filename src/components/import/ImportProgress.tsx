import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { ProgressBar } from '@/src/components/common/ProgressBar';
import { Screen } from '@/src/components/common/Screen';
import type { RunningImport } from '@/src/context/importSession';

export function ImportProgress({ session }: { session: RunningImport }): ReactElement {
  return (
    <Screen title="Import" footer={<Button grow label="Cancel" onPress={session.cancel} />}>
      <Card title="Importing" accessory={`${Math.floor(session.fraction * 100)}%`} padded>
        <AppText variant="title" numberOfLines={2}>
          {session.subject}
        </AppText>
        <ProgressBar label="Import progress" fraction={session.fraction} />
        <AppText variant="detail">Your library stays as it is until every file has been read.</AppText>
      </Card>
    </Screen>
  );
}
