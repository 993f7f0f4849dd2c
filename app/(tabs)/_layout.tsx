import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { TABS } from '@/src/components/navigation/tabs';
import { useSystemShortcuts } from '@/src/hooks/useSystemShortcuts';
import { colors } from '@/src/theme/colors';
import { ICONS } from '@/src/theme/icons';

export default function TabsLayout(): ReactElement {
  useSystemShortcuts();
  return (
    <NativeTabs
      tintColor={colors.accent}
      iconColor={{ default: colors.secondary, selected: colors.accent }}
      backgroundColor={colors.bar}
      indicatorColor={colors.accentSurface}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ group, label, icon }) => (
        // On iOS, Screen applies the tab bar inset itself, because footers lie outside the scroll view.
        <NativeTabs.Trigger key={group} name={group} disableAutomaticContentInsets={Platform.OS === 'ios'}>
          <NativeTabs.Trigger.Icon sf={ICONS[icon][0]} md={ICONS[icon][1]} />
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
