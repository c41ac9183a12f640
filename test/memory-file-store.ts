import type { FileStore } from '@/services/file-store';

export function createMemoryFileStore(): FileStore {
  const files = new Map<string, string>();
  return {
    readText: (fileName) => Promise.resolve(files.get(fileName) ?? null),
    writeText(fileName, text) {
      files.set(fileName, text);
      return Promise.resolve();
    },
    deleteFile(fileName) {
      files.delete(fileName);
      return Promise.resolve();
    },
    deleteAllFiles() {
      files.clear();
      return Promise.resolve();
    },
  };
}
