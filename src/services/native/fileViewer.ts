import type { FileViewer } from '../fileViewer';

export const fileViewer: FileViewer = {};
