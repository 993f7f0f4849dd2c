import { promptText } from '@/src/components/overlays/promptText';
import { MAX_NAME_LENGTH } from '@/src/workspace/entities';

/** Asks for the name of a new set or, with currentName, for the new name of an existing one. */
export function promptSendSetName(currentName?: string): Promise<string | undefined> {
  const isNew = currentName === undefined;
  return promptText({
    title: isNew ? 'New send set' : 'Rename send set',
    label: 'Name',
    confirmLabel: isNew ? 'Create' : 'Rename',
    initialValue: currentName,
    maxLength: MAX_NAME_LENGTH,
  });
}
