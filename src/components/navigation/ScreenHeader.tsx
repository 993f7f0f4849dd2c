import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import type { ScreenHeaderProps } from './headerActions';
import { HeaderButtons } from './HeaderButtons';

/** Android: Stack.Toolbar takes only image icons there, so the native header holds the app's own buttons. */
export function ScreenHeader({ title, leftAction, rightActions }: ScreenHeaderProps): ReactElement {
  return (
    <Stack.Screen
      options={{
        title,
        headerLeft: leftAction && (() => <HeaderButtons actions={[leftAction]} />),
        headerRight: rightActions && (() => <HeaderButtons actions={rightActions} />),
      }}
    />
  );
}
