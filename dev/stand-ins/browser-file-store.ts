import type { FileStore } from '@/services/file-store';

/** Keeps files in the browser's Cache Storage, which needs localhost or HTTPS. */
export function createBrowserFileStore(cacheName: string): FileStore {
  return {
    async readText(fileName) {
      const response = await caches.match(`/${fileName}`, { cacheName });
      return response ? await response.text() : null;
    },
    async writeText(fileName, text) {
      const cache = await caches.open(cacheName);
      await cache.put(`/${fileName}`, new Response(text));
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
