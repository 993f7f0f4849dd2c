import { router } from 'expo-router';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { openSheet } from '@/src/components/overlays/openSheet';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';
import type { SendSet } from '@/src/workspace/entities';
import { promptSendSetName } from './promptSendSetName';

function pickSendSet(sendSets: readonly SendSet[]): Promise<SendSet | 'new' | undefined> {
  return openSheet<SendSet | 'new'>({
    title: 'Add to send set',
    renderContent: (close) => (
      <>
        <Button icon="add" label="New send set" onPress={() => close('new')} />
        <Card>
          {[...sendSets].reverse().map((sendSet) => (
            <Row
              key={sendSet.id}
              title={sendSet.name}
              detail={formatCount(sendSet.items.length, 'item')}
              chevron={false}
              onPress={() => close(sendSet)}
            />
          ))}
        </Card>
      </>
    ),
  });
}

/** Returns a function that asks for a set and appends the entries to it. It resolves to false when dismissed. */
export function useAddToSendSet(): (entryIds: readonly string[]) => Promise<boolean> {
  const workspace = useWorkspace();

  async function addToChosenSet(entryIds: readonly string[]): Promise<SendSet | undefined> {
    const items = entryIds.map((entryId) => ({ entryId }));
    const { sendSets } = workspace.store.getState();
    const choice = sendSets.length === 0 ? 'new' : await pickSendSet(sendSets);
    if (choice === 'new') {
      const name = await promptSendSetName();
      return name === undefined ? undefined : workspace.createSendSet({ name, items });
    }
    if (choice) await workspace.addSendSetItems(choice.id, items);
    return choice;
  }

  return async (entryIds) => {
    const sendSet = await addToChosenSet(entryIds);
    if (!sendSet) return false;
    showToast({
      message: `Added ${formatCount(entryIds.length, 'entry')} to “${sendSet.name}”.`,
      action: {
        label: 'Open set',
        onPress: () =>
          router.navigate({ pathname: '/set/[id]', params: { id: sendSet.id } }, { withAnchor: true }),
      },
    });
    return true;
  };
}
