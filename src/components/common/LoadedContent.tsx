import type { ReactNode } from 'react';
import type { AsyncValue } from '@/src/hooks/useAsyncValue';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { ScreenScroll } from './ScreenScroll';

interface LoadedContentProps<T> {
  /** What is read from storage, in the user's words: "entry", "receipt". */
  subject: string;
  content: AsyncValue<T>;
  children(value: T): ReactNode;
}

/** Shows the loading and error states of stored content, in a Screen with `scroll={false}`. */
export function LoadedContent<T>({ subject, content, children }: LoadedContentProps<T>): ReactNode {
  if (content.status === 'ready') return children(content.value);
  if (content.status === 'loading') return <LoadingState label={`Opening the ${subject}`} />;
  return (
    <ScreenScroll>
      <EmptyState
        icon="error"
        title={`This ${subject} could not be read`}
        message="Nothing was changed. If trying again does not help, restore a backup from Settings."
        actions={[{ label: 'Try again', onPress: content.retry }]}
      />
    </ScreenScroll>
  );
}
