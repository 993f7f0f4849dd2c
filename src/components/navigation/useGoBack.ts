import { router, useNavigation } from 'expo-router';
import { TABS } from './tabs';

/** Returns a function that closes the screen. A screen with none below it is replaced by its tab's root. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    const stack = navigation.getState();
    if (stack && stack.index > 0) navigation.goBack();
    else router.replace(TABS.find((tab) => stack?.routeNames.includes(tab.rootRoute as never))?.href ?? '/');
  };
}
