import { getDocumentAsync } from 'expo-document-picker';

import type { Documents } from '@/services/documents';

/** Downloads a file in place of the share sheet. */
export const browserDocuments: Documents = {
  shareJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },
  async pickJsonFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
  deleteCachedFiles: () => Promise.resolve(),
};
