import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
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
  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {header}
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
        onDragStart={() => playHaptic('selection')}
        onDragEnd={({ fromIndex, toIndex }) => {
          if (toIndex !== fromIndex) onMoveSlot(fromIndex, toIndex);
        }}
        renderItem={({ item, index }) => (
          <SlotTile slotIndex={index} voice={item.voice} onPress={onPressSlot} />
        )}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.screen, gap: spacing.gap },
});
