export type FileViewer = object;
