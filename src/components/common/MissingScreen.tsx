import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

const OPEN_LIBRARY: ButtonAction = { label: 'Open the library', onPress: () => router.dismissTo('/') };

interface MissingScreenProps {
  /** What the link pointed to, in the user's words: "entry", "send set". */
  subject: string;
  action?: ButtonAction;
}

/** The screen for a link whose id matches nothing. */
export function MissingScreen({ subject, action = OPEN_LIBRARY }: MissingScreenProps): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="unknown"
        title={`This ${subject} isn’t here`}
        message="It may have been deleted, or the link may come from another device."
        actions={[action]}
      />
    </Screen>
  );
}
