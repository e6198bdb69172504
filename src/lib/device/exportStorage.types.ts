/** A file that is written once from start to end, and read or saved after `close`. */
export interface ExportFile {
  /** Rejects with `device-full` when there is no space left. */
  write(chunk: Uint8Array<ArrayBuffer>): Promise<void>;
  close(): Promise<void>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  read(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Hands the ZIP to the user: the share sheet on phones, a download on the web. */
  saveAs(fileName: string): Promise<void>;
  /** Also closes the file if it is open. */
  remove(): Promise<void>;
}

/** Private disk space for exports in progress. */
export interface ExportStorage {
  createFile(fileId: string): Promise<ExportFile>;
  listFileIds(): Promise<string[]>;
  removeFile(fileId: string): Promise<void>;
}
