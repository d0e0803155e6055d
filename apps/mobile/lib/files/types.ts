/** A file on the device. On the web its `uri` is a `blob:` or `data:` address. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export type ChosenFile = LocalFile & { size?: number };

export interface DownloadedFile {
  bytes: ArrayBuffer;
  name: string;
  type: string;
}
