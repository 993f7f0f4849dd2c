import { useIsFocused, useNavigation } from 'expo-router';
import { useHeaderHeight } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { ScreenHeaderProps } from '@/src/components/navigation/headerActions';
import { ScreenHeader } from '@/src/components/navigation/ScreenHeader';
import { ToastHost } from '@/src/components/overlays/ToastHost';
import { StorageBanner } from '@/src/components/storage/StorageBanner';
import { IsScreenHiddenContext } from '@/src/context/screenDisplay';
import { layoutStyles } from '@/src/theme/layout';
import { ActionBar } from './ActionBar';
import { ScreenScroll } from './ScreenScroll';

interface ScreenProps extends ScreenHeaderProps {
  /** Buttons that stay below the content. */
  footer?: ReactNode;
  /** Set to false when the content scrolls and pads itself, as ScreenList does. */
  scroll?: boolean;
  /** Set to false when the content renders ToastHost itself, above its own buttons. */
  toast?: boolean;
  children: ReactNode;
}

/** The frame of every route: header, centred content, footer, safe areas and keyboard avoidance. */
export function Screen({
  footer,
  scroll = true,
  toast = true,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const headerHeight = useHeaderHeight();
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  const isInTab = useNavigation().getParent()?.getState().type === 'tab';
  // Android's tab bar lies below the screen and covers the system's bottom inset. On iOS it overlaps the screen.
  const bottom = isInTab && Platform.OS === 'android' ? 'off' : 'additive';
  return (
    <SafeAreaView
      edges={{ top: 'off', left: 'additive', right: 'additive', bottom }}
      style={layoutStyles.fill}
    >
      <ScreenHeader {...headerProps} />
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={[layoutStyles.fill, layoutStyles.centeredColumn, headerProps.wide && layoutStyles.wideColumn]}
      >
        <StorageBanner />
        <View style={layoutStyles.fill}>
          <IsScreenHiddenContext value={isHidden}>
            {scroll ? <ScreenScroll>{children}</ScreenScroll> : children}
          </IsScreenHiddenContext>
        </View>
        {toast && <ToastHost />}
        {footer ? <ActionBar>{footer}</ActionBar> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
