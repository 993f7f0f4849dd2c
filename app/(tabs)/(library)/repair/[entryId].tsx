import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryMessagesLoader } from '@/src/components/entry/EntryMessagesLoader';
import { RepairScreen } from '@/src/components/repair/RepairScreen';

export default function RepairRoute(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return (
    <EntryMessagesLoader
      entryId={entryId}
      title="Repair"
      renderScreen={(props) => <RepairScreen {...props} />}
    />
  );
}
