import type { ReactNode } from 'react';

import type { Entry } from '@/src/workspace/entities';

export interface DuplicatesViewProps {
  /** Restricts the view to the duplicates of one entry. */
  entry: Entry | undefined;
  query: string;
  /** The view switch and the search field. */
  controls: ReactNode;
}
