import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { IconButton } from '@/src/components/common/IconButton';
import { openMenu } from '@/src/components/overlays/openMenu';
import type { HeaderAction } from './headerActions';

export function HeaderButtons({ actions }: { actions: HeaderAction[] }): ReactElement {
  return (
    <View style={styles.buttons}>
      {actions.map((action, index) => {
        const { label, icon, disabled } = action;
        const onPress = 'onPress' in action ? action.onPress : () => openMenu(label, action.menuItems);
        // The index is the key, so that a button keeps the keyboard focus when its label toggles.
        return icon ? (
          <IconButton key={index} icon={icon} label={label} disabled={disabled} onPress={onPress} />
        ) : (
          <Button key={index} variant="plain" label={label} disabled={disabled} onPress={onPress} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center' },
});
