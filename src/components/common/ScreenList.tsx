import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, type ReactElement, type ReactNode, type Ref, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsScreenHiddenContext } from '@/src/context/screenDisplay';
import { layoutStyles, spacing } from '@/src/theme/layout';
import { LIST_FOCUS_ORDER_PROPS } from './listFocusOrder';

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
    // A hidden list would measure its rows as zero high and mount all of them. Activity suspends its effects.
    <Activity mode={use(IsScreenHiddenContext) ? 'hidden' : 'visible'}>
      <FlashList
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
    </Activity>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.screen },
  header: { gap: spacing.gap, marginBottom: spacing.gap },
});
