import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { Icon } from '@/src/components/common/Icon';
import { IconButton } from '@/src/components/common/IconButton';
import { dismissToast, pressToastAction, useToastStore } from '@/src/context/toast';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  const { message, kind = 'success', action } = toast;
  return (
    <View testID="toast" style={styles.toast}>
      <Icon name={kind} tone={kind} size={20} />
      <AppText variant="detail" tone="text" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="plain" label={action.label} onPress={() => pressToastAction(toast)} />}
      <IconButton icon="close" tone="secondary" label="Dismiss" onPress={dismissToast} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.screen,
    marginVertical: spacing.small,
    paddingLeft: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.band,
  },
  message: { flex: 1, minWidth: 0, padding: spacing.gap },
});
