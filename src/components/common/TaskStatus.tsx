import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PendingTaskValue } from '@/src/hooks/useTaskValue';
import { colors } from '@/src/theme/colors';
import { layoutStyles, sizes } from '@/src/theme/layout';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';

interface TaskStatusProps {
  /** The work, in the user's words: "Comparing sounds". */
  label: string;
  task: PendingTaskValue;
}

/** Stands in for the result of a task: its progress with Cancel, or why it stopped. */
export function TaskStatus({ label, task }: TaskStatusProps): ReactElement {
  if (task.status === 'cancelled') {
    return (
      <Banner
        kind="info"
        message={`${label} was cancelled.`}
        actions={[{ label: 'Start again', onPress: task.restart }]}
      />
    );
  }
  if (task.status === 'failed') {
    return (
      <Banner
        kind="error"
        message={`${label} failed, because stored messages could not be read.`}
        actions={[{ label: 'Retry', onPress: task.restart }]}
      />
    );
  }
  return (
    <Card padded>
      <View style={[layoutStyles.row, styles.status]}>
        <View style={[layoutStyles.grow, layoutStyles.stack]}>
          <AppText tone="secondary">{label}…</AppText>
          {task.status === 'running' && <ProgressBar label={label} fraction={task.fraction} />}
        </View>
        {task.status === 'running' ? (
          <Button variant="plain" label="Cancel" onPress={task.cancel} />
        ) : (
          <ActivityIndicator aria-label={label} color={colors.accent} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: sizes.touchTarget },
});
