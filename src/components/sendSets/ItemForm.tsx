import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionBar } from '@/src/components/common/ActionBar';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { ScreenScroll } from '@/src/components/common/ScreenScroll';
import { Stepper } from '@/src/components/common/Stepper';
import { usePickDestination } from '@/src/components/ports/usePickPort';
import { usePorts } from '@/src/context/ports';
import { useWorkspaceState } from '@/src/context/workspace';
import { useSendSet } from '@/src/hooks/useSendSet';
import { layoutStyles } from '@/src/theme/layout';
import { ItemOptionsCard } from './ItemOptionsCard';
import { describeDestination, resolveItems } from './sendSetItems';
import { useItemActions } from './useItemActions';

/** In a longer set, the position can also be typed. */
const MAX_STEPWISE_ITEM_COUNT = 10;

interface ItemFormProps {
  setId: string;
  itemId: string;
  onClose(result?: 'openEntry'): void;
}

/** Edits one item of a set. Each change is stored at once. */
export function ItemForm({ setId, itemId, onClose }: ItemFormProps): ReactElement | null {
  const sendSet = useSendSet(setId);
  const entriesById = useWorkspaceState((state) => state.entriesById);
  const { destinations } = usePorts();
  const pickDestination = usePickDestination();
  const { updateItem, moveItem, removeItem } = useItemActions(setId);
  const itemIndex = sendSet?.items.findIndex(({ id }) => id === itemId) ?? -1;
  if (!sendSet || itemIndex < 0) return null;

  const item = sendSet.items[itemIndex];
  const itemCount = sendSet.items.length;
  const [resolvedItem] = resolveItems({ ...sendSet, items: [item] }, entriesById, destinations);

  function removeFromSet(): void {
    onClose();
    removeItem(resolvedItem, itemIndex);
  }

  async function changeDestination(): Promise<void> {
    const destinationId = await pickDestination({
      selectedId: item.destinationId,
      noneLabel: 'Default destination',
    });
    if (destinationId !== undefined) updateItem(itemId, { destinationId });
  }

  return (
    <>
      <ScreenScroll>
        {resolvedItem.problem && <Banner kind="error" message={resolvedItem.problem} />}
        <Card title="Destination">
          <Row
            title={describeDestination(resolvedItem)}
            detail={item.destinationId === null ? resolvedItem.destination?.name : undefined}
            onPress={changeDestination}
          />
        </Card>
        {resolvedItem.entry && (
          <ItemOptionsCard
            item={item}
            destinationId={item.destinationId ?? sendSet.defaultDestinationId}
            onChange={(changes) => updateItem(itemId, changes)}
          />
        )}
        {itemCount > 1 && (
          <Card padded title="Order" accessory={`${itemIndex + 1} of ${itemCount}`}>
            <View style={layoutStyles.row}>
              <Button
                grow
                icon="arrowUp"
                label="Move up"
                disabled={itemIndex === 0}
                onPress={() => moveItem(resolvedItem, itemIndex - 1)}
              />
              <Button
                grow
                icon="arrowDown"
                label="Move down"
                disabled={itemIndex === itemCount - 1}
                onPress={() => moveItem(resolvedItem, itemIndex + 1)}
              />
            </View>
            {itemCount > MAX_STEPWISE_ITEM_COUNT && (
              <Stepper
                label="Position"
                value={itemIndex + 1}
                minimum={1}
                maximum={itemCount}
                onChange={(position) => moveItem(resolvedItem, position - 1)}
              />
            )}
          </Card>
        )}
        {resolvedItem.entry && (
          <Card>
            <Row icon="library" title="Open the entry" onPress={() => onClose('openEntry')} />
          </Card>
        )}
      </ScreenScroll>
      <ActionBar>
        <Button grow variant="destructive" label="Remove" onPress={removeFromSet} />
        <Button grow variant="primary" label="Done" onPress={onClose} />
      </ActionBar>
    </>
  );
}
