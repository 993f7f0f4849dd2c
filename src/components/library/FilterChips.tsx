import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/src/components/common/Chip';
import { type Option, pickOption } from '@/src/components/overlays/pickOption';
import { formatCount } from '@/src/sysex/quantities';
import { spacing } from '@/src/theme/layout';
import type { Entry } from '@/src/workspace/entities';
import {
  type Facet,
  hasProblems,
  type LibraryFilters,
  listModels,
  listTags,
} from '@/src/workspace/search/libraryFilters';

const MAX_TAG_CHIP_COUNT = 20;

function toOption({ value, entryCount }: Facet): Option<string> {
  return { value, label: value, detail: formatCount(entryCount, 'entry') };
}

interface FilterChipsProps {
  entries: readonly Entry[];
  filters: LibraryFilters;
  onChange(filters: LibraryFilters): void;
}

export function FilterChips({ entries, filters, onChange }: FilterChipsProps): ReactElement {
  const { favouritesOnly, problemsOnly, model, tags } = filters;
  const allTags = listTags(entries);
  // A selected tag keeps its chip when its last entry is gone, so that the filter can be removed.
  const chipTags = new Set([...allTags.slice(0, MAX_TAG_CHIP_COUNT).map(({ value }) => value), ...tags]);

  function toggleTag(tag: string): void {
    onChange({
      ...filters,
      tags: tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag],
    });
  }

  async function pickModel(): Promise<void> {
    const options = [{ value: null, label: 'All models' }, ...listModels(entries).map(toOption)];
    const value = await pickOption<string | null>({ title: 'Model', options, selectedValue: model });
    if (value !== undefined) onChange({ ...filters, model: value });
  }

  async function pickTag(): Promise<void> {
    const tag = await pickOption({ title: 'Tags', options: allTags.map(toOption) });
    if (tag !== undefined) toggleTag(tag);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="checkbox"
        icon="star"
        label="Favourites"
        selected={favouritesOnly}
        onPress={() => onChange({ ...filters, favouritesOnly: !favouritesOnly })}
      />
      <Chip
        label={model ?? 'Model'}
        trailingIcon="chevronDown"
        selected={model !== null}
        onPress={pickModel}
      />
      {(problemsOnly || entries.some(hasProblems)) && (
        <Chip
          role="checkbox"
          icon="warning"
          label="Problems"
          selected={problemsOnly}
          onPress={() => onChange({ ...filters, problemsOnly: !problemsOnly })}
        />
      )}
      {Array.from(chipTags, (tag) => (
        <Chip
          key={tag}
          role="checkbox"
          label={tag}
          selected={tags.includes(tag)}
          onPress={() => toggleTag(tag)}
        />
      ))}
      {allTags.length > MAX_TAG_CHIP_COUNT && (
        <Chip label="More tags" trailingIcon="chevronDown" onPress={pickTag} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.screen },
  chips: { gap: spacing.small, paddingHorizontal: spacing.screen },
});
