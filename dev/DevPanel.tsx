import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Chip } from '@/src/components/common/Chip';
import { IconButton } from '@/src/components/common/IconButton';
import { ScreenScroll } from '@/src/components/common/ScreenScroll';
import { colors } from '@/src/theme/colors';
import { layoutStyles, radii, sizes, spacing } from '@/src/theme/layout';
import type { DevRig } from './createDevRig';
import { DeviceControls } from './panel/DeviceControls';
import { ReceivedMessages } from './panel/ReceivedMessages';

const HANDLE_HEIGHT = 64;

/** Controls the simulated hardware. Collapsed, it is a handle inside the screen's left padding. */
export function DevPanel({ rig }: { rig: DevRig }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [deviceIndex, setDeviceIndex] = useState(0);
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open the DEV panel"
        testID="dev-panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <AppText variant="caption" tone="text" allowFontScaling={false} style={styles.handleText}>
          DEV
        </AppText>
      </Pressable>
    );
  }
  const { devices } = rig.transport;
  return (
    <View role="complementary" aria-label="Simulated hardware" testID="dev-panel" style={styles.panel}>
      <View style={styles.titleRow}>
        <AppText variant="header" style={layoutStyles.grow}>
          Simulated hardware
        </AppText>
        <IconButton icon="close" label="Collapse the DEV panel" onPress={() => setIsOpen(false)} />
      </View>
      <ScreenScroll>
        <View style={layoutStyles.wrapRow}>
          {devices.map(({ name }, index) => (
            <Chip
              key={index}
              label={name.replace('Simulated ', '')}
              selected={index === deviceIndex}
              onPress={() => setDeviceIndex(index)}
            />
          ))}
        </View>
        <DeviceControls rig={rig} device={devices[deviceIndex]} />
        <ReceivedMessages device={devices[deviceIndex]} />
      </ScreenScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: spacing.screen - 2,
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.control,
    borderTopRightRadius: radii.badge,
    borderBottomRightRadius: radii.badge,
  },
  handleText: { width: HANDLE_HEIGHT, textAlign: 'center', transform: [{ rotate: '-90deg' }] },
  panel: {
    position: 'absolute',
    left: 0,
    top: '25%',
    height: '55%',
    width: '92%',
    maxWidth: sizes.maxDialogWidth,
    backgroundColor: colors.bar,
    borderColor: colors.accent,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderTopRightRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.screen },
});
