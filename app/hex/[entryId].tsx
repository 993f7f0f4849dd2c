import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryMessagesLoader } from '@/src/components/entry/EntryMessagesLoader';
import { HEX_EDITOR_TITLE, HexEditor } from '@/src/components/hexEditor/HexEditor';

export default function HexEditorRoute(): ReactElement {
  const { entryId, messageIndex, offset } = useLocalSearchParams<{
    entryId: string;
    messageIndex?: string;
    offset?: string;
  }>();
  return (
    <EntryMessagesLoader
      entryId={entryId}
      title={HEX_EDITOR_TITLE}
      renderScreen={(props) => (
        <HexEditor {...props} initialMessageIndex={Number(messageIndex)} initialOffset={Number(offset)} />
      )}
    />
  );
}
