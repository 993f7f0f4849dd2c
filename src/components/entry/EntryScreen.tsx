import type { ReactElement } from 'react';
import { Screen } from '@/src/components/common/Screen';
import { useGoBack } from '@/src/components/navigation/useGoBack';
import type { Entry } from '@/src/workspace/entities';
import { EntryButtons } from './EntryButtons';
import { EntryView } from './EntryView';
import { useEntryActions } from './useEntryActions';
import { useEntryContent } from './useEntryContent';

export function EntryScreen({ entry }: { entry: Entry }): ReactElement {
  const content = useEntryContent(entry.id);
  const actions = useEntryActions(entry, content, useGoBack());
  return (
    <Screen
      title={entry.name}
      rightActions={actions}
      scroll={false}
      footer={<EntryButtons entryId={entry.id} />}
    >
      <EntryView entry={entry} content={content} />
    </Screen>
  );
}
