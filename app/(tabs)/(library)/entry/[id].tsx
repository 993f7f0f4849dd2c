import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { EntryScreen } from '@/src/components/entry/EntryScreen';
import { useEntry } from '@/src/context/workspace';

export default function EntryRoute(): ReactElement {
  const entry = useEntry(useLocalSearchParams<{ id: string }>().id);
  return entry ? <EntryScreen key={entry.id} entry={entry} /> : <MissingScreen subject="entry" />;
}
