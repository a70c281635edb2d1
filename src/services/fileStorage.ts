/** Paths are relative, with `/` separators: the absolute location changes between iOS installs. */
export interface FileStorage {
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when the file does not exist, as do `getUri` and `getUploadPart`. */
  read(path: string): Promise<Uint8Array | null>;
  getUri(path: string): Promise<string | null>;
  /** A JPEG file as a value for `FormData.append`. */
  getUploadPart(path: string): Promise<Blob | null>;
  listFileNames(directoryPath: string): Promise<string[]>;
  removeFile(path: string): Promise<void>;
  removeDirectory(directoryPath: string): Promise<void>;
}
