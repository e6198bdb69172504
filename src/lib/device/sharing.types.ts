/** `copied` and `downloaded` are what a browser with no share sheet does instead. */
export type ShareOutcome = 'shared' | 'cancelled' | 'copied' | 'downloaded';

export interface Sharing {
  shareLink(message: string, url: string): Promise<ShareOutcome>;
  /** `uri` is a download URL, a file URI on phones, or a data or object URL on the web. */
  shareFile(uri: string, fileName: string, mimeType: string): Promise<ShareOutcome>;
  /** Deletes the copies that `shareFile` keeps for the receiving app to read. */
  removeSharedFiles(): Promise<void>;
}
