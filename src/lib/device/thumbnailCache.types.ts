/** Thumbnails that stay on the device, so that Home and recent moments have pictures offline. */
export interface ThumbnailCache {
  listIds(): Promise<string[]>;
  download(fileId: string, url: string): Promise<void>;
  getUrl(fileId: string): Promise<string | null>;
  remove(fileIds: string[]): Promise<void>;
}
