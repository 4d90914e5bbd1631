import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from './FileService';

async function shareContent(name: string, mimeType: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export function createFileService(): FileService {
  return {
    // No type filter: Android providers report inconsistent MIME types for .ics and .csv files.
    async pickFile() {
      const asset = (await getDocumentAsync()).assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, size: file.size, readBytes: () => file.bytes() };
    },
    shareText: ({ name, mimeType, text }) => shareContent(name, mimeType, text),
    sharePicture: async ({ name, uri }) =>
      shareContent(name, 'image/png', await new File(uri).bytes()),
  };
}
