import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from './FileService';

/** A file stays here after sharing, because an Android app may read it after its sheet closes. */
function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

async function shareContent(name: string, mimeType: string, content: string | Uint8Array) {
  const file = new File(getShareDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export function createFileService(): FileService {
  return {
    // No type filter: Android providers report inconsistent MIME types for .ics and .csv files.
    async pickFile() {
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;
      const copy = new File(asset.uri);
      return {
        name: asset.name,
        size: copy.size,
        readBytes: () => copy.bytes(),
        removeCopy: () => copy.delete(),
      };
    },
    shareText: ({ name, mimeType, text }) => shareContent(name, mimeType, text),
    async sharePicture({ name, uri }) {
      const capture = new File(uri);
      const bytes = await capture.bytes();
      capture.delete();
      await shareContent(name, 'image/png', bytes);
    },
    removeSharedFiles() {
      const directory = getShareDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
