import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { HighlightedText } from '@/src/components/common/HighlightedText';
import { Icon } from '@/src/components/common/Icon';
import {
  formatPatchName,
  formatPatchTitle,
  formatSlotLabel,
  getPatchHref,
} from '@/src/components/patch/patchLabels';
import { formatInteger } from '@/src/sysex/quantities';
import { layoutStyles, sizes, spacing } from '@/src/theme/layout';
import type { Entry } from '@/src/workspace/entities';
import { findMatchingPatchIndexes, listEntryPatches } from '@/src/workspace/search/searchPatches';

const COLLAPSED_PATCH_COUNT = 2;
const EXPANDED_PATCH_COUNT = 64;

interface PatchLinksProps {
  entry: Entry;
  words: readonly string[];
  disabled: boolean;
  isExpanded: boolean;
  /** Called when more patches match than are shown. */
  onShowMore(): void;
}

/** The patches of an entry that match the search or, without a search, its starred patches. */
export function PatchLinks({
  entry,
  words,
  disabled,
  isExpanded,
  onShowMore,
}: PatchLinksProps): ReactElement | null {
  const patchIndexes =
    words.length > 0 ? findMatchingPatchIndexes(entry, words) : entry.favouritePatchIndexes;
  if (patchIndexes.length === 0) return null;
  const limit = isExpanded ? EXPANDED_PATCH_COUNT : COLLAPSED_PATCH_COUNT;
  const shownCount = patchIndexes.length === limit + 1 ? limit + 1 : limit;
  return (
    <View style={styles.links}>
      {listEntryPatches(entry, patchIndexes.slice(0, shownCount)).map(
        ({ patchIndex, slotLabel, name }, position) => (
          <Pressable
            key={position}
            role="button"
            disabled={disabled}
            aria-label={formatPatchTitle(slotLabel, name)}
            onPress={() => router.push(getPatchHref(entry.id, patchIndex))}
            style={({ pressed }) => [styles.link, pressed && layoutStyles.pressed]}
          >
            <AppText variant="monoDetail">{formatSlotLabel(slotLabel)}</AppText>
            <AppText variant="monoDetail" tone="text" style={styles.name}>
              <HighlightedText text={formatPatchName(name).replace(/ +/g, ' ')} words={words} />
            </AppText>
            {entry.favouritePatchIndexes.includes(patchIndex) && (
              <Icon name="starFilled" tone="accent" size={12} />
            )}
          </Pressable>
        ),
      )}
      {patchIndexes.length > shownCount && (
        <Pressable
          role="button"
          disabled={disabled}
          onPress={onShowMore}
          style={({ pressed }) => [styles.link, pressed && layoutStyles.pressed]}
        >
          <AppText variant="detail">{formatInteger(patchIndexes.length - shownCount)} more</AppText>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.card,
    paddingHorizontal: spacing.card,
    marginTop: -spacing.gap,
  },
  link: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  name: { flexShrink: 1 },
});
