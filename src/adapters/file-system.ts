import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/file-store';

/** Creates a store in the `namespace` directory of the app's documents. */
export function createFileStore(namespace: string): FileStore {
  const directory = new Directory(Paths.document, namespace);

  async function writeFile(fileName: string, content: string | ArrayBuffer): Promise<void> {
    directory.create({ idempotent: true });
    const temporaryFile = new File(directory, `${fileName}.partial`);
    await temporaryFile.write(content);
    await temporaryFile.move(new File(directory, fileName), { overwrite: true });
  }

  function findUri(fileName: string): string | null {
    const file = new File(directory, fileName);
    return file.exists ? file.uri : null;
  }

  return {
    async readText(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? await file.text() : null;
    },
    writeText: writeFile,
    writeBytes: writeFile,
    getUri: (fileName) => Promise.resolve(findUri(fileName)),
    getFormFile(fileName, type) {
      const uri = findUri(fileName);
      // React Native's FormData streams a plain object with these fields. It cannot send a Blob, and
      // it copies own properties only, which an expo-file-system File does not have.
      return Promise.resolve(
        uri === null ? null : ({ uri, name: fileName, type } as unknown as Blob),
      );
    },
    async moveTemporaryFile(uri, fileName) {
      directory.create({ idempotent: true });
      await new File(uri).move(new File(directory, fileName), { overwrite: true });
    },
    deleteTemporaryFile(uri) {
      const file = uri.startsWith(Paths.cache.uri) ? new File(uri) : null;
      if (file?.exists) file.delete();
      return Promise.resolve();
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
