export interface DownloadedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}
