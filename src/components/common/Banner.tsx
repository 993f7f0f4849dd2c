import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme/colors';
import { layoutStyles, radii, spacing } from '@/src/theme/layout';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';

const SURFACES = {
  info: colors.card,
  success: colors.successSurface,
  warning: colors.warningSurface,
  error: colors.errorSurface,
};

interface BannerProps {
  kind: keyof typeof SURFACES;
  title?: string;
  message: string;
  actions?: ButtonAction[];
}

export function Banner({ kind, title, message, actions = [] }: BannerProps): ReactElement {
  const tone = kind === 'info' ? 'secondary' : kind;
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: SURFACES[kind] }]}
    >
      <View style={layoutStyles.row}>
        <Icon name={kind} tone={tone} size={20} />
        <View style={styles.text}>
          {title ? (
            <AppText variant="title" tone={kind === 'info' ? 'text' : tone}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="detail" tone={tone}>
            {message}
          </AppText>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="plain" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 12, borderRadius: radii.card },
  text: { flex: 1, minWidth: 0, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginBottom: -spacing.gap },
});
