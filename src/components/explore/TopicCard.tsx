import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/src/components/common/Card';
import { Icon } from '@/src/components/common/Icon';
import { Row } from '@/src/components/common/Row';
import { colors } from '@/src/theme/colors';
import type { IconName } from '@/src/theme/icons';
import { radii } from '@/src/theme/layout';

export interface Topic {
  title: string;
  detail: string;
  icon: IconName;
  href: Href;
}

export function TopicCard({ title, detail, icon, href }: Topic): ReactElement {
  return (
    <Card>
      <Row
        title={title}
        detail={detail}
        leading={
          <View style={styles.tile}>
            <Icon name={icon} tone="accent" size={28} />
          </View>
        }
        onPress={() => router.push(href)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
});
