import { router } from 'expo-router';
import type { TabTriggerSlotProps } from 'expo-router/ui';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Icon } from '@/src/components/common/Icon';
import { layoutStyles, spacing } from '@/src/theme/layout';
import type { Tab } from './tabs';

export function BrowserTabButton({
  tab,
  isFocused,
  onPress,
  ...linkProps
}: TabTriggerSlotProps & { tab: Tab }): ReactElement {
  const tone = isFocused ? 'accent' : 'secondary';
  return (
    <Pressable
      {...linkProps}
      role="link"
      aria-current={isFocused ? 'page' : undefined}
      onPress={(event) => {
        if (!isFocused) return onPress?.(event);
        event.preventDefault();
        router.dismissTo(tab.href);
      }}
      style={({ pressed }) => [styles.button, pressed && layoutStyles.pressed]}
    >
      <Icon name={tab.icon} tone={tone} size={24} />
      <AppText variant="control" tone={tone} style={styles.label}>
        {tab.label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    maxWidth: 120,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.small + 2,
    outlineOffset: -2,
  },
  label: { fontSize: 11 },
});
