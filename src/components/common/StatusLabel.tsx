import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme/colors';
import type { IconName } from '@/src/theme/icons';
import { radii, spacing } from '@/src/theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

export type StatusTone = 'success' | 'warning' | 'error' | 'secondary';

export interface StatusLabelProps {
  label: string;
  tone: StatusTone;
  /** `dot` marks a live state, such as a connection. Defaults to the tone's own icon. */
  icon?: IconName | 'dot';
}

/** Shows a state by icon and word, so that colour is never the only signal. */
export function StatusLabel({ label, tone, icon }: StatusLabelProps): ReactElement {
  return (
    <View style={styles.status}>
      {icon === 'dot' ? (
        <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      ) : (
        <Icon name={icon ?? (tone === 'secondary' ? 'info' : tone)} tone={tone} size={16} />
      )}
      <AppText variant="detail" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight, maxWidth: '100%' },
  dot: { width: 9, height: 9, marginRight: 2, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
