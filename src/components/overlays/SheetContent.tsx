import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { IconButton } from '@/src/components/common/IconButton';
import { ScreenScroll } from '@/src/components/common/ScreenScroll';
import type { OpenSheet } from '@/src/context/sheets';
import { layoutStyles, sizes, spacing } from '@/src/theme/layout';
import { confirmAction } from './confirmAction';

/** Resolves to whether the sheet may close without a result. */
export async function confirmDismissal(sheet: OpenSheet): Promise<boolean> {
  if (!sheet.hasUnsavedInput) return true;
  return confirmAction({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

interface SheetContentProps {
  sheet: OpenSheet;
  onClose(result?: unknown): void;
}

/** The title row and body of a sheet, on every platform. */
export function SheetContent({ sheet, onClose }: SheetContentProps): ReactElement {
  const content = sheet.renderContent(onClose);
  return (
    <>
      <View collapsable={false} style={styles.titleRow}>
        <AppText variant="header" role="heading" aria-level={2} numberOfLines={3} style={layoutStyles.grow}>
          {sheet.title}
        </AppText>
        {sheet.layout !== 'dialog' && (
          <IconButton
            icon="close"
            label="Close"
            onPress={async () => (await confirmDismissal(sheet)) && onClose()}
          />
        )}
      </View>
      {sheet.layout === 'list' ? (
        <View style={layoutStyles.fill}>{content}</View>
      ) : (
        <ScreenScroll>{content}</ScreenScroll>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.gap,
    paddingLeft: spacing.screen,
    paddingRight: spacing.small,
  },
});
