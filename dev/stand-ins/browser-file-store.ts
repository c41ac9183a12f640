import type { FileStore } from '@/services/file-store';

/** Keeps files in the browser's Cache Storage, which needs localhost or HTTPS. */
export function createBrowserFileStore(cacheName: string): FileStore {
  async function readBlob(fileName: string): Promise<Blob | null> {
    const response = await caches.match(`/${fileName}`, { cacheName });
    return response ? await response.blob() : null;
  }

  async function writeFile(fileName: string, content: BodyInit): Promise<void> {
    const cache = await caches.open(cacheName);
    await cache.put(`/${fileName}`, new Response(content));
  }

  return {
    async readText(fileName) {
      const blob = await readBlob(fileName);
      return blob && (await blob.text());
    },
    writeText: writeFile,
    writeBytes: writeFile,
    async getUri(fileName) {
      const blob = await readBlob(fileName);
      return blob && URL.createObjectURL(blob);
    },
    getFormFile: readBlob,
    async moveTemporaryFile(uri, fileName) {
      const response = await fetch(uri);
      await writeFile(fileName, await response.blob());
      URL.revokeObjectURL(uri);
    },
    deleteTemporaryFile(uri) {
      URL.revokeObjectURL(uri);
      return Promise.resolve();
    },
    async deleteFile(fileName) {
      const cache = await caches.open(cacheName);
      await cache.delete(`/${fileName}`);
    },
    async deleteAllFiles() {
      await caches.delete(cacheName);
    },
  };
}
