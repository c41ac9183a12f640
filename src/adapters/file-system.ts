import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/file-store';

/** Creates a store in the `namespace` directory of the app's documents. */
export function createFileStore(namespace: string): FileStore {
  const directory = new Directory(Paths.document, namespace);

  return {
    async readText(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? await file.text() : null;
    },
    async writeText(fileName, text) {
      directory.create({ idempotent: true });
      const temporaryFile = new File(directory, `${fileName}.partial`);
      await temporaryFile.write(text);
      await temporaryFile.move(new File(directory, fileName), { overwrite: true });
    },
    deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
      return Promise.resolve();
    },
    deleteAllFiles() {
      if (directory.exists) directory.delete();
      return Promise.resolve();
    },
  };
}
