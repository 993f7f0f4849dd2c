import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, spacing } from '@/src/theme/layout';

type ScreenListProps<T> = Omit<FlashListProps<T>, 'ListHeaderComponent' | 'ListFooterComponent'> & {
  /** Cards that scroll above the items. */
  header?: ReactNode;
  /** Cards that scroll below the items. */
  footer?: ReactNode;
  ref?: Ref<FlashListRef<T>>;
};

/** A virtualised list with the screen's padding. Its Screen needs `scroll={false}`. */
export function ScreenList<T>({ header, footer, ...listProps }: ScreenListProps<T>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      nestedScrollEnabled
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={layoutStyles.stack}>{footer}</View> : null}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.screen },
  header: { gap: spacing.gap, marginBottom: spacing.gap },
});
