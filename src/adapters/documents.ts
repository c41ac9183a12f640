import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Documents } from '@/services/documents';

const SHARED_DIRECTORY_NAME = 'shared';
/** Where expo-document-picker copies a picked file, on both platforms. */
const PICKED_DIRECTORY_NAME = 'DocumentPicker';
/** Some Android file providers and mail apps label a JSON file as text or as plain bytes. */
const JSON_MIME_TYPES = ['application/json', 'text/*', 'application/octet-stream'];

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const documents: Documents = {
  async shareJsonFile(fileName, text) {
    // The receiving app can read the file after the sheet closes, so it stays until the next share.
    deleteCacheDirectory(SHARED_DIRECTORY_NAME);
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pickJsonFile() {
    deleteCacheDirectory(PICKED_DIRECTORY_NAME);
    const { assets } = await getDocumentAsync({ type: JSON_MIME_TYPES });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
  deleteCachedFiles() {
    deleteCacheDirectory(SHARED_DIRECTORY_NAME);
    deleteCacheDirectory(PICKED_DIRECTORY_NAME);
    return Promise.resolve();
  },
};
