import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '@/src/components/common/EmptyState';
import { LoadingState } from '@/src/components/common/LoadingState';
import { ProgressBar } from '@/src/components/common/ProgressBar';
import { Screen } from '@/src/components/common/Screen';
import { usePortDirectory } from '@/src/context/ports';
import { REVIEW_TITLE, useCloseAction } from './useCloseAction';

export const BUILD_FAILURE = {
  title: 'This transfer could not be prepared',
  text: 'Nothing was sent. Go back and try again.',
};

export function PreparingScreen({ fraction = null }: { fraction?: number | null }): ReactElement {
  const isAwaitingAccess = useStore(usePortDirectory().store, ({ status }) => status === 'requesting');
  return (
    <Screen title={REVIEW_TITLE} leftAction={useCloseAction()}>
      {fraction !== null && <ProgressBar label="Preparing the transfer" fraction={fraction} />}
      <LoadingState
        label={
          isAwaitingAccess ? 'Waiting for MIDI access. Allow it if you are asked.' : 'Preparing the transfer…'
        }
      />
    </Screen>
  );
}

export function UnavailableScreen({ title, text }: { title: string; text: string }): ReactElement {
  const closeAction = useCloseAction();
  return (
    <Screen title={REVIEW_TITLE} leftAction={closeAction}>
      <EmptyState
        icon="unknown"
        title={title}
        message={text}
        actions={[{ label: 'Go back', onPress: closeAction.onPress }]}
      />
    </Screen>
  );
}
