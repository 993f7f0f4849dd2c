import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { colors } from '@/src/theme/colors';
import { ICONS } from '@/src/theme/icons';
import type { HeaderAction, ScreenHeaderProps } from './headerActions';

// Stack.Toolbar reads the element types of its direct children, so this cannot be a component.
function renderToolbarItem(action: HeaderAction): ReactElement {
  const { label, disabled } = action;
  const icon = action.icon && ICONS[action.icon][0];
  const itemProps = { icon, disabled, accessibilityLabel: label, tintColor: colors.accent };
  if ('onPress' in action) {
    return (
      <Stack.Toolbar.Button key={label} {...itemProps} onPress={action.onPress}>
        {icon ? undefined : label}
      </Stack.Toolbar.Button>
    );
  }
  return (
    <Stack.Toolbar.Menu key={label} {...itemProps} title={icon ? undefined : label}>
      {action.menuItems.map((item) => (
        <Stack.Toolbar.MenuAction
          key={item.label}
          icon={item.icon && ICONS[item.icon][0]}
          subtitle={item.detail}
          disabled={item.disabled}
          destructive={item.destructive}
          onPress={item.onPress}
        >
          {item.label}
        </Stack.Toolbar.MenuAction>
      ))}
    </Stack.Toolbar.Menu>
  );
}

export function ScreenHeader({ title, leftAction, rightActions }: ScreenHeaderProps): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title }} />
      {leftAction && <Stack.Toolbar placement="left">{renderToolbarItem(leftAction)}</Stack.Toolbar>}
      {rightActions && <Stack.Toolbar placement="right">{rightActions.map(renderToolbarItem)}</Stack.Toolbar>}
    </>
  );
}
