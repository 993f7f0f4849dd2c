import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { playHaptic } from '@/src/services/haptics';
import { spacing } from '@/src/theme/layout';
import type { BankDraft } from '@/src/workspace/entities';
import { SlotTile } from './SlotTile';

/** Fits a slot number, a 10-character name and the drag handle at the default text size. */
const MIN_COLUMN_WIDTH = 170;

interface SlotGridProps {
  header: ReactNode;
  slots: BankDraft['slots'];
  onPressSlot(slotIndex: number): void;
  onMoveSlot(fromIndex: number, toIndex: number): void;
}

export function SlotGrid({ header, slots, onPressSlot, onMoveSlot }: SlotGridProps): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { width, fontScale } = useWindowDimensions();
  const columnCount =
    [4, 2].find((count) => count * MIN_COLUMN_WIDTH * fontScale <= width - 2 * spacing.screen) ?? 1;
  const hasVoices = slots.some(({ voice }) => voice !== null);
  // Sortable cells are slow to mount, and overlap until they are measured for a new column count. Plain
  // tiles are painted first in both cases, and an empty bank needs no others.
  const sortableColumnCount = useDeferredValue(hasVoices ? columnCount : null, null);
  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {header}
      {sortableColumnCount === columnCount ? (
        <Sortable.Grid
          customHandle
          data={[...slots]}
          keyExtractor={(slot) => slot.id}
          columns={columnCount}
          columnGap={spacing.small}
          rowGap={spacing.small}
          scrollableRef={scrollRef}
          dragActivationDelay={0}
          activeItemScale={1.03}
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          itemsLayoutTransitionMode="reorder"
          onDragStart={() => playHaptic('selection')}
          onDragEnd={({ fromIndex, toIndex }) => {
            if (toIndex !== fromIndex) onMoveSlot(fromIndex, toIndex);
          }}
          renderItem={({ item, index }) => (
            <SlotTile isSortable slotIndex={index} voice={item.voice} onPress={onPressSlot} />
          )}
        />
      ) : (
        <View style={styles.plainGrid}>
          {slots.map(({ id, voice }, index) => (
            <View key={id} style={[styles.plainCell, { width: `${100 / columnCount}%` }]}>
              <SlotTile disabled={hasVoices} slotIndex={index} voice={voice} onPress={onPressSlot} />
            </View>
          ))}
        </View>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.screen, gap: spacing.gap },
  plainGrid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.small / 2 },
  plainCell: { padding: spacing.small / 2 },
});
