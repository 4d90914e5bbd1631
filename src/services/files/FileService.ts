export type PickedFile = {
  name: string;
  /** In bytes. It is known before the file is read, so an oversized file is never loaded. */
  size: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the copy that picking has made. Absent where it makes none. */
  removeCopy?(): void;
};

export type TextFile = { name: string; mimeType: string; text: string };

/** `uri` is a temporary PNG on a phone, which sharing deletes, and a data or blob URL on the web. */
type PictureFile = { name: string; uri: string };

/** Sharing opens the system's share sheet on a phone, and starts a download on the web. */
export type FileService = {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareText(file: TextFile): Promise<void>;
  sharePicture(file: PictureFile): Promise<void>;
  /** Deletes the copies that sharing has left on the device. Absent where it leaves none. */
  removeSharedFiles?(): void;
};
