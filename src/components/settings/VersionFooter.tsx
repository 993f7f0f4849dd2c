import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { useServices } from '@/src/context/services';
import { spacing } from '@/src/theme/layout';

export function VersionFooter(): ReactElement {
  const { appVersion } = useServices();
  return (
    <AppText variant="monoDetail" selectable style={styles.version}>
      Sevenbit {appVersion}
    </AppText>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center', paddingVertical: spacing.small },
});
