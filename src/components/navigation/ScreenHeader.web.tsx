import { useFocusEffect, useRoute } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { colors } from '@/src/theme/colors';
import { layoutStyles, sizes, spacing } from '@/src/theme/layout';
import type { HeaderAction, ScreenHeaderProps } from './headerActions';
import { HeaderButtons } from './HeaderButtons';
import { TABS } from './tabs';
import { useGoBack } from './useGoBack';
import { useScreenFocus } from './useScreenFocus';

export function ScreenHeader({
  title,
  leftAction,
  rightActions = [],
  wide,
}: ScreenHeaderProps): ReactElement {
  const route = useRoute();
  const goBack = useGoBack();
  const titleRef = useScreenFocus();
  useFocusEffect(() => {
    document.title = `${title} · Sevenbit`;
  });

  const isTabRoot = TABS.some((tab) => tab.rootRoute === route.name);
  const backActions: HeaderAction[] = isTabRoot
    ? []
    : [{ label: 'Back', icon: 'chevronLeft', onPress: goBack }];
  return (
    <View role="banner" style={styles.bar}>
      <View style={[layoutStyles.centeredColumn, wide && layoutStyles.wideColumn, styles.content]}>
        <View style={styles.side}>
          <HeaderButtons actions={leftAction ? [leftAction] : backActions} />
        </View>
        <View ref={titleRef} role="heading" aria-level={1} tabIndex={-1} style={styles.title}>
          <AppText variant="header" numberOfLines={1}>
            {title}
          </AppText>
        </View>
        <View style={[styles.side, styles.rightSide]}>
          <HeaderButtons actions={rightActions} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.bar },
  content: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.small,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: 'auto', alignItems: 'flex-start' },
  rightSide: { alignItems: 'flex-end' },
  title: { flexShrink: 1, paddingHorizontal: spacing.tight, outlineStyle: 'solid', outlineWidth: 0 },
});
