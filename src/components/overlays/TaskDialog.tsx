import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { ProgressBar } from '@/src/components/common/ProgressBar';
import { useForegroundTaskStore } from '@/src/context/foregroundTask';
import { useAndroidBackButton } from '@/src/hooks/useAndroidBackButton';
import { colors } from '@/src/theme/colors';
import { sizes, spacing } from '@/src/theme/layout';

/** Covers the app while long work runs. It is not a native modal, so that work can end in a share sheet. */
export function TaskDialog(): ReactElement | null {
  const task = useForegroundTaskStore((state) => state.task);
  useAndroidBackButton(task !== null, () => task?.cancel());
  if (!task) return null;
  return (
    <View role="dialog" aria-modal aria-label={task.title} style={styles.backdrop}>
      <View style={styles.dialog}>
        <Card padded title={task.title} accessory={`${Math.floor(task.fraction * 100)}%`}>
          <ProgressBar label={task.title} fraction={task.fraction} />
          <Button label="Cancel" onPress={task.cancel} />
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.screen,
    backgroundColor: colors.backdrop,
  },
  dialog: { width: '100%', maxWidth: sizes.maxDialogWidth },
});
