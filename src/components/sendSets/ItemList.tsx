import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { CardBand } from '@/src/components/common/Card';
import { Icon } from '@/src/components/common/Icon';
import { ScreenList } from '@/src/components/common/ScreenList';
import { playHaptic } from '@/src/services/haptics';
import { formatCount } from '@/src/sysex/quantities';
import { sizes, spacing } from '@/src/theme/layout';
import { ItemRow } from './ItemRow';
import type { ResolvedItem } from './sendSetItems';

/** Dragging needs every row mounted. A longer set is virtualised, and is reordered in the item's sheet. */
const MAX_DRAGGABLE_ITEM_COUNT = 100;

interface ItemListProps {
  header: ReactNode;
  items: ResolvedItem[];
  onPressItem(resolvedItem: ResolvedItem): void;
  onMoveItem(resolvedItem: ResolvedItem, targetIndex: number): void;
}

function DragHandle(): ReactElement {
  return (
    <Sortable.Handle>
      <View testID="drag-handle" style={styles.handle}>
        <Icon name="drag" tone="secondary" />
      </View>
    </Sortable.Handle>
  );
}

function DraggableItemList({ header, items, onPressItem, onMoveItem }: ItemListProps): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {header}
      <View>
        <CardBand title="Order" accessory={formatCount(items.length, 'item')} />
        <Sortable.Grid
          customHandle
          data={items}
          keyExtractor={({ item }) => item.id}
          scrollableRef={scrollRef}
          dragActivationDelay={0}
          activeItemScale={1.02}
          enableActiveItemSnap={false}
          overDrag="vertical"
          onDragStart={() => playHaptic('selection')}
          onDragEnd={({ fromIndex, toIndex }) => {
            if (toIndex !== fromIndex) onMoveItem(items[fromIndex], toIndex);
          }}
          renderItem={({ item, index }) => (
            <ItemRow
              resolvedItem={item}
              itemIndex={index}
              isLast={index === items.length - 1}
              dragHandle={<DragHandle />}
              onPress={onPressItem}
            />
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}

function VirtualizedItemList({ header, items, onPressItem }: ItemListProps): ReactElement {
  return (
    <ScreenList
      header={header}
      data={items}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item, index }) => (
        <>
          {index === 0 && <CardBand title="Order" accessory={formatCount(items.length, 'item')} />}
          <ItemRow
            resolvedItem={item}
            itemIndex={index}
            isLast={index === items.length - 1}
            onPress={onPressItem}
          />
        </>
      )}
    />
  );
}

export function ItemList(props: ItemListProps): ReactElement {
  return props.items.length > MAX_DRAGGABLE_ITEM_COUNT ? (
    <VirtualizedItemList {...props} />
  ) : (
    <DraggableItemList {...props} />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.screen, gap: spacing.gap },
  handle: { width: sizes.touchTarget, height: sizes.button, alignItems: 'center', justifyContent: 'center' },
});
