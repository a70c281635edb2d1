export interface ViewedFile {
  /** From `FileStorage.getUri`. */
  uri: string;
  title: string;
  mediaType: string;
}

export interface FileViewer {
  openFile(file: ViewedFile): Promise<void>;
}
