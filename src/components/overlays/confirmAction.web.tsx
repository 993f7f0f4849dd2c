import { View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { layoutStyles } from '@/src/theme/layout';
import type { Confirmation } from './Confirmation';
import { openSheet } from './openSheet';

/** react-native-web does not implement Alert, so a browser gets the app's own dialog. */
export async function confirmAction(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = confirmation;
  const isConfirmed = await openSheet<boolean>({
    title,
    layout: 'dialog',
    renderContent: (close) => (
      <>
        <AppText tone="secondary">{message}</AppText>
        <View style={layoutStyles.row}>
          <Button grow label={cancelLabel} onPress={() => close(false)} />
          <Button
            grow
            variant={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => close(true)}
          />
        </View>
      </>
    ),
  });
  return isConfirmed === true;
}
