import type { FileStore } from '@/services/file-store';

/** A moved file holds its temporary URI as its content. */
export function createMemoryFileStore(): FileStore {
  const files = new Map<string, string>();

  function writeText(fileName: string, text: string): Promise<void> {
    files.set(fileName, text);
    return Promise.resolve();
  }

  return {
    readText: (fileName) => Promise.resolve(files.get(fileName) ?? null),
    writeText,
    writeBytes: (fileName, bytes) => writeText(fileName, new TextDecoder().decode(bytes)),
    getUri: (fileName) => Promise.resolve(files.has(fileName) ? `file:///${fileName}` : null),
    getFormFile(fileName, type) {
      const text = files.get(fileName);
      return Promise.resolve(text === undefined ? null : new Blob([text], { type }));
    },
    moveTemporaryFile: (uri, fileName) => writeText(fileName, uri),
    deleteTemporaryFile: jest.fn(() => Promise.resolve()),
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
