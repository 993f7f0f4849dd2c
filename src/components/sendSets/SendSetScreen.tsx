import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { EmptyState } from '@/src/components/common/EmptyState';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { Screen } from '@/src/components/common/Screen';
import { getEntryHref } from '@/src/components/entry/getEntryHref';
import { openSheet } from '@/src/components/overlays/openSheet';
import { MidiAccessBanner } from '@/src/components/ports/MidiAccessBanner';
import { PortRow } from '@/src/components/ports/PortRow';
import { usePorts } from '@/src/context/ports';
import { useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import { useSendSet } from '@/src/hooks/useSendSet';
import type { SendSet } from '@/src/workspace/entities';
import { EntryPicker } from './EntryPicker';
import { ItemForm } from './ItemForm';
import { ItemList } from './ItemList';
import { resolveItems, type ResolvedItem } from './sendSetItems';
import { useItemActions } from './useItemActions';
import { useSendSetMenu } from './useSendSetMenu';

function SendSetEditor({ sendSet }: { sendSet: SendSet }): ReactElement {
  const workspace = useWorkspace();
  const entriesById = useWorkspaceState((state) => state.entriesById);
  const { destinations } = usePorts();
  const menuItems = useSendSetMenu(sendSet);
  const { moveItem } = useItemActions(sendSet.id);
  const setId = sendSet.id;
  const items = resolveItems(sendSet, entriesById, destinations);
  const isLibraryEmpty = entriesById.size === 0;

  async function addEntries(): Promise<void> {
    const entryIds = await openSheet<string[]>({
      title: 'Add entries',
      layout: 'list',
      renderContent: (close) => <EntryPicker onSubmit={close} />,
    });
    if (entryIds)
      await workspace.addSendSetItems(
        setId,
        entryIds.map((entryId) => ({ entryId })),
      );
  }

  async function editItem({ item, name }: ResolvedItem): Promise<void> {
    const result = await openSheet<'openEntry'>({
      title: name,
      layout: 'list',
      renderContent: (close) => <ItemForm setId={setId} itemId={item.id} onClose={close} />,
    });
    if (result === 'openEntry') router.push(getEntryHref(item.entryId), { withAnchor: true });
  }

  const header = (
    <>
      <MidiAccessBanner />
      <Card title="Default destination">
        <PortRow
          portKey={sendSet.defaultDestinationId}
          onChange={(defaultDestinationId) => workspace.updateSendSet(setId, { defaultDestinationId })}
        />
      </Card>
    </>
  );
  return (
    <Screen
      title={sendSet.name}
      scroll={items.length === 0}
      rightActions={[
        { label: 'Add entries', icon: 'add', disabled: isLibraryEmpty, onPress: addEntries },
        { label: 'More', icon: 'more', menuItems },
      ]}
      footer={
        items.length > 0 && (
          <Button
            grow
            variant="primary"
            label="Review"
            onPress={() => router.navigate({ pathname: '/review', params: { setId } })}
          />
        )
      }
    >
      {items.length > 0 ? (
        <ItemList header={header} items={items} onPressItem={editItem} onMoveItem={moveItem} />
      ) : (
        <>
          {header}
          <EmptyState
            icon="sendSet"
            title="Nothing in this set yet"
            message={
              isLibraryEmpty
                ? 'Import or capture some sounds first, then add them here.'
                : 'Add entries in the order they should be sent. Each can go to its own instrument.'
            }
            actions={[
              isLibraryEmpty
                ? { label: 'Open the library', onPress: () => router.navigate('/') }
                : { label: 'Choose from the library', onPress: addEntries },
            ]}
          />
        </>
      )}
    </Screen>
  );
}

export function SendSetScreen({ setId }: { setId: string }): ReactElement {
  const sendSet = useSendSet(setId);
  if (sendSet) return <SendSetEditor key={setId} sendSet={sendSet} />;
  return (
    <MissingScreen
      subject="send set"
      action={{ label: 'Open send sets', onPress: () => router.dismissTo('/send') }}
    />
  );
}
