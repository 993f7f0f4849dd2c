import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { HighlightedText } from '@/src/components/common/HighlightedText';
import { Icon } from '@/src/components/common/Icon';
import { Toggle } from '@/src/components/common/Toggle';
import { SummaryLine } from '@/src/components/inspector/SummaryLine';
import { useWorkspace } from '@/src/context/workspace';
import { playHaptic } from '@/src/services/haptics';
import { colors } from '@/src/theme/colors';
import { layoutStyles, radii, sizes, spacing } from '@/src/theme/layout';
import type { Entry } from '@/src/workspace/entities';
import { PatchLinks } from './PatchLinks';
import { SwipeToDelete } from './SwipeToDelete';
import { useDeleteEntries } from './useDeleteEntries';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface EntryDescriptionProps {
  entry: Entry;
  words: readonly string[];
}

function EntryDescription({ entry, words }: EntryDescriptionProps): ReactElement {
  return (
    <View style={styles.description}>
      <AppText testID="entry-name" variant="title" numberOfLines={2}>
        <HighlightedText text={entry.name} words={words} />
      </AppText>
      <SummaryLine summary={entry.summary} />
      {entry.tags.length > 0 && (
        <View style={styles.tags}>
          <Icon name="tag" tone="secondary" size={14} />
          <AppText variant="detail" numberOfLines={1} style={layoutStyles.grow}>
            <HighlightedText text={entry.tags.join(' · ')} words={words} />
          </AppText>
        </View>
      )}
      {entry.path?.includes('/') && (
        <AppText variant="detail" numberOfLines={1} ellipsizeMode="head">
          <HighlightedText text={entry.path} words={words} />
        </AppText>
      )}
    </View>
  );
}

interface EntryRowProps extends EntryDescriptionProps {
  isSelecting: boolean;
  /** Checked while selecting; otherwise shown in the detail pane. */
  isSelected: boolean;
  onOpen(entryId: string): void;
  onToggleSelection(entryId: string): void;
}

export function EntryRow({
  entry,
  words,
  isSelecting,
  isSelected,
  onOpen,
  onToggleSelection,
}: EntryRowProps): ReactElement {
  const workspace = useWorkspace();
  const deleteEntries = useDeleteEntries();
  const [showsAllPatches, setShowsAllPatches] = useRecyclingState(false, [entry.id]);

  function toggleFavourite(): void {
    playHaptic('selection');
    void workspace.updateEntries([entry.id], { favourite: !entry.favourite });
  }

  return (
    <View testID="entry-row" style={styles.item}>
      <SwipeToDelete enabled={!isSelecting} onDelete={() => deleteEntries([entry.id])}>
        {(isSwiping) => (
          <View style={[styles.card, isSelected && styles.selectedCard]}>
            {isSelecting ? (
              <Toggle
                role="checkbox"
                checked={isSelected}
                onPress={() => onToggleSelection(entry.id)}
                style={styles.body}
              >
                <Icon
                  name={isSelected ? 'success' : 'circle'}
                  tone={isSelected ? 'accent' : 'secondary'}
                  size={24}
                />
                <EntryDescription entry={entry} words={words} />
              </Toggle>
            ) : (
              <>
                <View style={styles.line}>
                  <Pressable
                    role="button"
                    disabled={isSwiping}
                    accessibilityActions={DELETE_ACTIONS}
                    onAccessibilityAction={() => deleteEntries([entry.id])}
                    onPress={() => onOpen(entry.id)}
                    style={({ pressed }) => [styles.body, styles.openTarget, pressed && layoutStyles.pressed]}
                  >
                    <EntryDescription entry={entry} words={words} />
                  </Pressable>
                  <Toggle
                    role="checkbox"
                    accessibilityLabel={`Favourite ${entry.name}`}
                    checked={entry.favourite}
                    disabled={isSwiping}
                    onPress={toggleFavourite}
                    style={styles.star}
                  >
                    <Icon
                      name={entry.favourite ? 'starFilled' : 'star'}
                      tone={entry.favourite ? 'accent' : 'secondary'}
                    />
                  </Toggle>
                </View>
                <PatchLinks
                  entry={entry}
                  words={words}
                  disabled={isSwiping}
                  isExpanded={showsAllPatches}
                  onShowMore={() => (showsAllPatches ? onOpen(entry.id) : setShowsAllPatches(true))}
                />
              </>
            )}
          </View>
        )}
      </SwipeToDelete>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.gap },
  card: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.card, backgroundColor: colors.card },
  selectedCard: { borderColor: colors.accent },
  line: { flexDirection: 'row' },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: 12,
    borderRadius: radii.card,
  },
  openTarget: { flex: 1, paddingRight: 0 },
  description: { flex: 1, minWidth: 0, gap: spacing.small },
  tags: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  star: { width: sizes.button, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
});
