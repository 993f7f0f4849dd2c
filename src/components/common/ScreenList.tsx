import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, spacing } from '@/src/theme/layout';
import { LIST_FOCUS_ORDER_PROPS } from './listFocusOrder';
import { SuspendableList, type SuspendableListProps } from './SuspendableList';

type ScreenListProps<T> = Omit<SuspendableListProps<T>, 'ListHeaderComponent' | 'ListFooterComponent'> & {
  /** Cards that scroll above the items. */
  header?: ReactNode;
  /** Cards that scroll below the items. */
  footer?: ReactNode;
};

/** A virtualised list with the screen's padding. Its Screen needs `scroll={false}`. */
export function ScreenList<T>({ header, footer, ...listProps }: ScreenListProps<T>): ReactElement {
  return (
    <SuspendableList
      {...LIST_FOCUS_ORDER_PROPS}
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
