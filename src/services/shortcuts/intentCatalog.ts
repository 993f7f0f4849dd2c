import type { WorkspaceData } from '@/src/workspace/entities';

/** App Intents exist only on iOS, which uses intentCatalog.ios.ts. */
export function writeIntentCatalog(_workspace: Pick<WorkspaceData, 'entries' | 'sendSets'>): void {}
