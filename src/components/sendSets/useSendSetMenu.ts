import { router } from 'expo-router';
import { useGoBack } from '@/src/components/navigation/useGoBack';
import { confirmAction } from '@/src/components/overlays/confirmAction';
import type { MenuItem } from '@/src/components/overlays/openMenu';
import { copyShortcutLink } from '@/src/components/shortcuts/copyShortcutLink';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import type { SendSet } from '@/src/workspace/entities';
import { promptSendSetName } from './promptSendSetName';

export function useSendSetMenu(sendSet: SendSet): MenuItem[] {
  const workspace = useWorkspace();
  const goBack = useGoBack();

  async function renameSet(): Promise<void> {
    const name = await promptSendSetName(sendSet.name);
    if (name) await workspace.updateSendSet(sendSet.id, { name });
  }

  async function duplicateSet(): Promise<void> {
    const copy = await workspace.createSendSet({ ...sendSet, name: `Copy of ${sendSet.name}` });
    router.replace({ pathname: '/set/[id]', params: { id: copy.id } });
    showToast({ message: 'You are now editing the copy.' });
  }

  async function deleteSet(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${sendSet.name}”?`,
      message: 'Its entries stay in your library.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    await workspace.deleteSendSet(sendSet.id);
  }

  return [
    { label: 'Rename', icon: 'edit', onPress: renameSet },
    { label: 'Duplicate', icon: 'copy', onPress: duplicateSet },
    {
      label: 'Copy shortcut link',
      icon: 'link',
      onPress: () => copyShortcutLink({ type: 'sendSet', id: sendSet.id }),
    },
    { label: 'Delete', icon: 'delete', destructive: true, onPress: deleteSet },
  ];
}
