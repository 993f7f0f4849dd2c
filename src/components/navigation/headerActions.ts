import type { MenuItem } from '@/src/components/overlays/openMenu';
import type { IconName } from '@/src/theme/icons';

/** A header button. With an icon, label is its accessible name; without one, label is shown. */
export type HeaderAction = { label: string; icon?: IconName; disabled?: boolean } & (
  { onPress(): void } | { menuItems: MenuItem[] }
);

export interface ScreenHeaderProps {
  title: string;
  /** Replaces the back button. */
  leftAction?: HeaderAction;
  rightActions?: HeaderAction[];
  /** Raises the maximum width, for a screen that has two columns in a wide window. */
  wide?: boolean;
}
