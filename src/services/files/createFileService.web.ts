import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from './FileService';

/** Safari reads a blob URL some time after the click that starts its download. */
const BLOB_URL_LIFETIME_MS = 60_000;

function downloadUrl(name: string, url: string): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = url;
  link.click();
}

export function createFileService(): FileService {
  return {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      const readBytes = async () => new Uint8Array(await file.arrayBuffer());
      return { name: file.name, size: file.size, readBytes };
    },
    async shareText({ name, mimeType, text }) {
      const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
      downloadUrl(name, url);
      setTimeout(() => URL.revokeObjectURL(url), BLOB_URL_LIFETIME_MS);
    },
    sharePicture: async ({ name, uri }) => downloadUrl(name, uri),
  };
}
