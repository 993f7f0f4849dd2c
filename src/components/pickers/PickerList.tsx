import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { CardSegment } from '@/src/components/common/Card';
import { Chip } from '@/src/components/common/Chip';
import { ScreenList } from '@/src/components/common/ScreenList';
import { SearchField } from '@/src/components/common/SearchField';
import { layoutStyles, spacing } from '@/src/theme/layout';

export interface PickerFilter {
  query: string;
  favouritesOnly: boolean;
}

export const NO_PICKER_FILTER: PickerFilter = { query: '', favouritesOnly: false };

interface PickerListProps<Item> {
  searchLabel: string;
  filter: PickerFilter;
  onChangeFilter(filter: PickerFilter): void;
  /** A short line between the search field and the list. */
  status: string;
  items: readonly Item[];
  keyExtractor(item: Item): string;
  renderRow(item: Item): ReactElement;
  emptyMessage?: string;
  onEndReached?(): void;
}

/** The content of a `list` sheet that picks from the library: search, a favourites filter and the matches. */
export function PickerList<Item>({
  searchLabel,
  filter,
  onChangeFilter,
  status,
  items,
  keyExtractor,
  renderRow,
  emptyMessage = 'Nothing matches. Try fewer words or filters.',
  onEndReached,
}: PickerListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);

  function changeFilter(changes: Partial<PickerFilter>): void {
    onChangeFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={styles.filters}>
        <SearchField
          label={searchLabel}
          value={filter.query}
          onChangeText={(query) => changeFilter({ query })}
        />
        <View style={layoutStyles.row}>
          <AppText variant="detail" style={layoutStyles.grow}>
            {status}
          </AppText>
          <Chip
            role="checkbox"
            icon="star"
            label="Favourites"
            selected={filter.favouritesOnly}
            onPress={() => changeFilter({ favouritesOnly: !filter.favouritesOnly })}
          />
        </View>
      </View>
      <ScreenList
        ref={listRef}
        data={items}
        keyExtractor={keyExtractor}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<AppText tone="secondary">{emptyMessage}</AppText>}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </CardSegment>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.screen, paddingTop: spacing.small },
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
});
