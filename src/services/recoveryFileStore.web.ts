import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { RecoveryFileStore } from '@/src/workspace/storageInterfaces';

/** A browser has no document directory, so each recovery file is a key in a second database. */
export function createRecoveryFileStore(databaseName: string): RecoveryFileStore {
  const storage = createAsyncStorage(`${databaseName}-recovery`);
  return {
    writeFile: (name, content) => storage.setItem(name, content),
    async readFile(name) {
      const content = await storage.getItem(name);
      if (content === null) throw new Error(`No recovery file has name=${name}`);
      return content;
    },
    async listFiles() {
      const contents = await storage.getMany(await storage.getAllKeys());
      return Object.entries(contents).map(([name, content]) => ({
        name,
        byteCount: new Blob([content ?? '']).size,
      }));
    },
  };
}
