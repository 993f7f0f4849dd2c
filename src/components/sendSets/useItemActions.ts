import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { announceMessage } from '@/src/services/announce';
import type { SendSetItem } from '@/src/workspace/entities';
import { insertItem, omitItem, type ResolvedItem } from './sendSetItems';

interface ItemActions {
  updateItem(itemId: string, changes: Partial<SendSetItem>): void;
  moveItem(resolvedItem: ResolvedItem, targetIndex: number): void;
  /** Offers Undo, which restores the item at itemIndex. */
  removeItem(resolvedItem: ResolvedItem, itemIndex: number): void;
}

export function useItemActions(setId: string): ItemActions {
  const workspace = useWorkspace();

  function changeItems(getItems: (items: readonly SendSetItem[]) => SendSetItem[]): void {
    void workspace.updateSendSet(setId, ({ items }) => ({ items: getItems(items) }));
  }

  return {
    updateItem(itemId, changes) {
      changeItems((items) => items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)));
    },
    moveItem({ item, name }, targetIndex) {
      changeItems((items) => insertItem(items, item, targetIndex));
      announceMessage(`${name} is now number ${targetIndex + 1}`);
    },
    removeItem({ item, name }, itemIndex) {
      changeItems((items) => omitItem(items, item.id));
      showToast({
        message: `Removed “${name}” from the set.`,
        action: { label: 'Undo', onPress: () => changeItems((items) => insertItem(items, item, itemIndex)) },
      });
    },
  };
}
