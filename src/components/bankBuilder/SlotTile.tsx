import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { AppText } from '@/src/components/common/AppText';
import { Icon } from '@/src/components/common/Icon';
import { formatPatchName, formatSlotLabel } from '@/src/components/patch/patchLabels';
import { colors } from '@/src/theme/colors';
import { layoutStyles, radii, sizes, spacing } from '@/src/theme/layout';
import type { BankDraftVoice } from '@/src/workspace/entities';

interface SlotTileProps {
  slotIndex: number;
  voice: BankDraftVoice | null;
  /** Adds the drag handle. It is valid only inside a Sortable.Grid. */
  isSortable?: boolean;
  disabled?: boolean;
  onPress(slotIndex: number): void;
}

export function SlotTile({ slotIndex, voice, isSortable, disabled, onPress }: SlotTileProps): ReactElement {
  const slotLabel = formatSlotLabel(String(slotIndex + 1));
  const name = voice ? formatPatchName(voice.name) : 'Empty';
  return (
    <View style={[styles.tile, !voice && styles.emptyTile]}>
      <Pressable
        role="button"
        aria-label={`Slot ${slotIndex + 1}: ${name}`}
        disabled={disabled}
        onPress={() => onPress(slotIndex)}
        style={({ pressed }) => [styles.content, pressed && layoutStyles.pressed]}
      >
        <AppText variant="monoDetail" tone={voice ? 'accent' : 'secondary'}>
          {slotLabel}
        </AppText>
        <View style={layoutStyles.grow}>
          <AppText variant={voice ? 'mono' : 'detail'} numberOfLines={1}>
            {name}
          </AppText>
          {voice?.sourceName ? (
            <AppText variant="detail" numberOfLines={1}>
              {voice.sourceName}
            </AppText>
          ) : null}
        </View>
      </Pressable>
      {voice && isSortable && (
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="drag" tone="secondary" />
          </View>
        </Sortable.Handle>
      )}
    </View>
  );
}

const TILE_HEIGHT = 52;

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  emptyTile: { borderColor: colors.border, backgroundColor: colors.screen },
  content: {
    flex: 1,
    minWidth: 0,
    minHeight: TILE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.gap,
  },
  handle: { width: sizes.touchTarget, height: TILE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
