import { File, Paths } from 'expo-file-system';
import type { WorkspaceData } from '@/src/workspace/entities';

/** Writes the names that the Shortcuts app offers. plugins/appIntents/IntentCatalog.swift reads the file. */
export function writeIntentCatalog({ entries, sendSets }: Pick<WorkspaceData, 'entries' | 'sendSets'>): void {
  const catalog = {
    entries: entries.map(({ id, name, favourite }) => ({ id, name, favourite })),
    sendSets: sendSets.map(({ id, name }) => ({ id, name })),
  };
  const file = new File(Paths.cache, 'intent-catalog.json');
  file.create({ overwrite: true });
  file.write(JSON.stringify(catalog));
}
