import { useDeferredValue, useEffect, useState } from 'react';
import { useServices } from '@/src/context/services';
import { createTask } from '@/src/services/createTask';
import { TaskCancelledError } from '@/src/sysex/task';
import type { Entry } from '@/src/workspace/entities';
import { filterEntries, type LibraryFilters, NO_FILTERS } from '@/src/workspace/search/libraryFilters';
import { prepareSearchTexts, searchEntries } from '@/src/workspace/search/searchEntries';
import { parseQueryWords } from '@/src/workspace/search/searchText';
import { sortEntries, type SortOrder } from '@/src/workspace/search/sortEntries';

/** Lets the list draw before the search text is prepared. */
const PREPARATION_DELAY_MS = 300;

export interface LibraryQuery {
  text: string;
  filters: LibraryFilters;
  sortOrder: SortOrder;
  /** The normalised words that results were computed for. */
  words: readonly string[];
  results: readonly Entry[];
  setText(text: string): void;
  setFilters(filters: LibraryFilters): void;
  setSortOrder(sortOrder: SortOrder): void;
}

function usePreparedSearchTexts(entries: readonly Entry[]): void {
  const { clock } = useServices();
  useEffect(() => {
    const task = createTask(clock);
    const cancelTimer = clock.setTimer(() => {
      prepareSearchTexts(entries, task).catch((error: unknown) => {
        if (!(error instanceof TaskCancelledError)) throw error;
      });
    }, PREPARATION_DELAY_MS);
    return () => {
      cancelTimer();
      task.cancel();
    };
  }, [entries, clock]);
}

// A hook of its own, so that React Compiler keeps the result between keystrokes.
function useCandidates(
  entries: readonly Entry[],
  filters: LibraryFilters,
  sortOrder: SortOrder,
): readonly Entry[] {
  'use memo';
  return sortEntries(filterEntries(entries, filters), sortOrder);
}

export function useLibraryQuery(entries: readonly Entry[]): LibraryQuery {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sortOrder, setSortOrder] = useState<SortOrder>('relevance');
  const deferredText = useDeferredValue(text);
  usePreparedSearchTexts(entries);

  const candidates = useCandidates(entries, filters, sortOrder);
  const results = searchEntries(
    candidates,
    deferredText,
    sortOrder === 'relevance' ? 'relevance' : 'unchanged',
  );
  return {
    text,
    filters,
    sortOrder,
    words: parseQueryWords(deferredText),
    results,
    setText,
    setFilters,
    setSortOrder,
  };
}
