import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Icon } from '@/src/components/common/Icon';
import { formatPatchName, formatSlotLabel } from '@/src/components/patch/patchLabels';
import type { InspectedPatch } from '@/src/sysex/inspection/inspection';
import { colors } from '@/src/theme/colors';
import { layoutStyles, sizes, spacing } from '@/src/theme/layout';

export interface PatchGridOptions {
  favouritePatchIndexes?: readonly number[];
  onPressPatch?(patchIndex: number): void;
}

interface PatchCellProps extends PatchGridOptions {
  patch: InspectedPatch;
  patchIndex: number;
}

function PatchCell({ patch, patchIndex, favouritePatchIndexes, onPressPatch }: PatchCellProps): ReactElement {
  const slotLabel = formatSlotLabel(patch.slotLabel);
  const name = formatPatchName(patch.name);
  const isFavourite = favouritePatchIndexes?.includes(patchIndex);
  const content = (
    <>
      <AppText variant="mono" tone="secondary">
        {slotLabel}
      </AppText>
      <AppText
        testID="patch-name"
        variant="mono"
        tone={patch.name ? 'text' : 'secondary'}
        style={layoutStyles.grow}
      >
        {name}
      </AppText>
      {isFavourite && <Icon name="starFilled" tone="accent" size={14} />}
    </>
  );
  if (!onPressPatch) return <View style={styles.cell}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`${slotLabel} ${name}${isFavourite ? ', favourite' : ''}`}
      onPress={() => onPressPatch(patchIndex)}
      style={({ pressed }) => [styles.cell, pressed && layoutStyles.pressed]}
    >
      {content}
    </Pressable>
  );
}

interface PatchGridRowProps extends PatchGridOptions {
  patches: readonly InspectedPatch[];
  firstPatchIndex: number;
  columnCount: number;
}

export function PatchGridRow({
  patches,
  firstPatchIndex,
  columnCount,
  ...options
}: PatchGridRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, column) => {
        const patchIndex = firstPatchIndex + column;
        return (
          <View key={column} style={[layoutStyles.grow, column > 0 && styles.divider]}>
            {patchIndex < patches.length && (
              <PatchCell patch={patches[patchIndex]} patchIndex={patchIndex} {...options} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
  cell: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: spacing.card,
    paddingRight: spacing.small,
    outlineOffset: -2,
  },
});
