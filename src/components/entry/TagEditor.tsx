import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/src/components/common/Card';
import { Chip } from '@/src/components/common/Chip';
import { TextField } from '@/src/components/common/TextField';
import { parseTags } from '@/src/components/library/useTagEntries';
import { useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import { layoutStyles } from '@/src/theme/layout';
import type { Entry } from '@/src/workspace/entities';
import { listTags } from '@/src/workspace/search/libraryFilters';

const MAX_SUGGESTION_COUNT = 8;

export function TagEditor({ entry }: { entry: Entry }): ReactElement {
  const workspace = useWorkspace();
  const entries = useWorkspaceState((state) => state.entries);
  const [text, setText] = useState('');
  const suggestions = listTags(entries)
    .filter(({ value }) => !entry.tags.includes(value))
    .slice(0, MAX_SUGGESTION_COUNT);

  function addTypedTags(): void {
    const tags = parseTags(text);
    if (tags.length > 0) void workspace.addTags([entry.id], tags);
    setText('');
  }

  function removeTag(tag: string): void {
    void workspace.updateEntries([entry.id], ({ tags }) => ({ tags: tags.filter((other) => other !== tag) }));
  }

  const addTagsOnUnmount = useEffectEvent(addTypedTags);
  useEffect(() => () => addTagsOnUnmount(), []);

  return (
    <Card padded title="Tags">
      <TextField
        label="Add tags, separated by commas"
        value={text}
        autoCapitalize="none"
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={addTypedTags}
        onBlur={addTypedTags}
      />
      {entry.tags.length + suggestions.length > 0 && (
        <View style={layoutStyles.wrapRow}>
          {entry.tags.map((tag) => (
            <Chip
              key={tag}
              selected
              label={tag}
              accessibilityLabel={`Remove tag ${tag}`}
              trailingIcon="close"
              onPress={() => removeTag(tag)}
            />
          ))}
          {suggestions.map(({ value }) => (
            <Chip
              key={value}
              icon="add"
              label={value}
              accessibilityLabel={`Add tag ${value}`}
              onPress={() => workspace.addTags([entry.id], [value])}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
