import { StyleSheet } from 'react-native';

export const spacing = { tight: 4, small: 6, gap: 10, card: 14, screen: 16, section: 24 } as const;

export const radii = { badge: 5, control: 10, card: 12, sheet: 18, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  header: 52,
  maxContentWidth: 800,
  /** Width of a screen that has two columns. */
  maxWideContentWidth: 1200,
  /** Width of dialogs, sheets and empty states on wide screens. */
  maxDialogWidth: 520,
  /** From this window width on, screens may use two columns. */
  wideBreakpoint: 900,
} as const;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** The flexible child of a row, whose text wraps or truncates. */
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  wrapRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.small },
  stack: { gap: spacing.gap },
  centeredColumn: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  wideColumn: { maxWidth: sizes.maxWideContentWidth },
  pressed: { opacity: 0.6 },
});
