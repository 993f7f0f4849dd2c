import { Directory, File, Paths } from 'expo-file-system';
import type { RecoveryFileStore } from '@/src/workspace/storageInterfaces';

export function createRecoveryFileStore(databaseName: string): RecoveryFileStore {
  const directory = new Directory(Paths.document, `${databaseName}-recovery`);
  return {
    async writeFile(name, content) {
      const file = new File(directory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
    },
    readFile: (name) => new File(directory, name).text(),
    async listFiles() {
      if (!directory.exists) return [];
      return directory.list().map((file) => ({ name: file.name, byteCount: file.size ?? 0 }));
    },
  };
}
