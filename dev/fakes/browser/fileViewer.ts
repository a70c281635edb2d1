import type { FileViewer } from '../../../src/services/fileViewer';

export const fileViewer: FileViewer = {};
