import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Card } from '@/src/components/common/Card';
import { formatDateTime } from '@/src/components/common/dates';
import { FactRow } from '@/src/components/common/FactRow';
import { Row } from '@/src/components/common/Row';
import { TextField } from '@/src/components/common/TextField';
import { useEntry, useWorkspace } from '@/src/context/workspace';
import { useAutosavedText } from '@/src/hooks/useAutosavedText';
import { type Entry, type EntryOrigin, MAX_NAME_LENGTH } from '@/src/workspace/entities';
import { getEntryHref } from './getEntryHref';
import { TagEditor } from './TagEditor';

const ORIGIN_LABELS: Record<EntryOrigin, string> = {
  import: 'Imported',
  capture: 'Captured',
  edit: 'Saved as a copy',
  bank: 'Built',
  repair: 'Repaired',
  sample: 'Copied from samples',
  recovery: 'Recovered',
};

/** iOS scrolls the screen to keep the caret above the keyboard only when the field does not scroll itself. */
const GROWING_FIELD_PROPS = Platform.OS === 'ios' && {
  scrollEnabled: false,
  style: { maxHeight: undefined },
};

export function EntryNotes({ entry }: { entry: Entry }): ReactElement {
  const workspace = useWorkspace();
  const parent = useEntry(entry.parentId);
  const nameField = useAutosavedText(entry.name, (name) => {
    if (name.trim() !== '') void workspace.updateEntries([entry.id], { name });
  });
  const notesField = useAutosavedText(
    entry.notes,
    (notes) => void workspace.updateEntries([entry.id], { notes }),
  );
  return (
    <>
      <Card padded>
        <TextField
          label="Name"
          maxLength={MAX_NAME_LENGTH}
          error={nameField.value.trim() === '' ? 'An entry needs a name.' : null}
          {...nameField}
        />
        <TextField label="Notes" multiline {...GROWING_FIELD_PROPS} {...notesField} />
      </Card>
      <TagEditor entry={entry} />
      <Card title="History">
        <FactRow label={ORIGIN_LABELS[entry.origin]} value={formatDateTime(entry.createdAt)} />
        {entry.updatedAt !== entry.createdAt && (
          <FactRow label="Details changed" value={formatDateTime(entry.updatedAt)} />
        )}
        {entry.path !== null && <FactRow label="File" value={entry.path} />}
        {parent && (
          <Row
            title={parent.name}
            detail="The original of this entry"
            onPress={() => router.push(getEntryHref(parent.id))}
          />
        )}
      </Card>
    </>
  );
}
