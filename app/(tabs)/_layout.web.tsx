import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BrowserTabButton } from '@/src/components/navigation/BrowserTabButton';
import { TABS } from '@/src/components/navigation/tabs';
import { colors } from '@/src/theme/colors';
import { layoutStyles } from '@/src/theme/layout';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs style={layoutStyles.fill} options={{ backBehavior: 'fullHistory' }}>
      <TabSlot style={styles.slot} />
      <TabList role="navigation" aria-label="Tabs" style={styles.tabBar}>
        {TABS.map((tab) => (
          <TabTrigger key={tab.group} name={tab.group} href={tab.href} asChild>
            <BrowserTabButton tab={tab} />
          </TabTrigger>
        ))}
      </TabList>
    </Tabs>
  );
}

const styles = StyleSheet.create({
  slot: { flexBasis: 0, flexShrink: 1 },
  tabBar: {
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
});
