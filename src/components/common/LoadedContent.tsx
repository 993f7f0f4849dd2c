import type { ReactNode } from 'react';
import type { AsyncValue } from '@/src/hooks/useAsyncValue';
import { MissingContentError } from '@/src/workspace/storage/errors';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { ScreenScroll } from './ScreenScroll';

interface LoadedContentProps<T> {
  /** What is read from storage, in the user's words: "entry", "receipt". */
  subject: string;
  content: AsyncValue<T>;
  /** Shown below an error: what does not depend on the content. */
  errorFooter?: ReactNode;
  /** Omitted when the caller replaces the whole screen once content is ready. */
  children?(value: T): ReactNode;
}

/** Shows the loading and error states of stored content, in a Screen with `scroll={false}`. */
export function LoadedContent<T>({
  subject,
  content,
  errorFooter,
  children,
}: LoadedContentProps<T>): ReactNode {
  if (content.status === 'ready') return children?.(content.value);
  if (content.status === 'loading') return <LoadingState label={`Opening the ${subject}`} />;
  const isDamaged = content.error instanceof MissingContentError;
  return (
    <ScreenScroll>
      <EmptyState
        icon="error"
        title={isDamaged ? `This ${subject} is damaged` : `This ${subject} could not be read`}
        message={
          isDamaged
            ? 'To get it back, open Backup in Settings and merge a backup that has it.'
            : 'Nothing was changed. If trying again does not help, restart Sevenbit.'
        }
        actions={[{ label: 'Try again', onPress: content.retry }]}
      />
      {errorFooter}
    </ScreenScroll>
  );
}
