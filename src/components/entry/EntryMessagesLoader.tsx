import type { ReactElement } from 'react';
import { LoadedContent } from '@/src/components/common/LoadedContent';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { Screen } from '@/src/components/common/Screen';
import { useEntry, useEntryMessages } from '@/src/context/workspace';
import type { Entry, Message } from '@/src/workspace/entities';

export interface LoadedEntryProps {
  entry: Entry;
  messages: readonly Message[];
}

interface EntryMessagesLoaderProps {
  entryId: string;
  title: string;
  renderScreen(props: LoadedEntryProps): ReactElement;
}

/** Shows the missing, loading and error states of a screen that needs an entry's bytes. */
export function EntryMessagesLoader({
  entryId,
  title,
  renderScreen,
}: EntryMessagesLoaderProps): ReactElement {
  const entry = useEntry(entryId);
  const messages = useEntryMessages(entryId);
  if (!entry) return <MissingScreen subject="entry" />;
  if (messages.status === 'ready') return renderScreen({ entry, messages: messages.value });
  return (
    <Screen title={title} scroll={false}>
      <LoadedContent subject="entry" content={messages} />
    </Screen>
  );
}
