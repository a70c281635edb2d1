import type { LessonFile, LibraryItem } from '../../../src/generated/api';
import type { FakeApi } from './api';

export function buildLibraryItem(id: string, overrides: Partial<LibraryItem> = {}): LibraryItem {
  return {
    id,
    language: 'en',
    stage: 'elementary',
    subject: 'science',
    module: 'Plants',
    lessonTitle: id,
    order: 1,
    contentPath: `/library/items/${id}/content`,
    version: '1',
    ...overrides,
  };
}

export function serveCatalog(api: FakeApi, items: LibraryItem[]): void {
  api.on('GET /library/items', () => ({ items, nextCursor: null }));
}

export function serveLesson(
  api: FakeApi,
  item: LibraryItem,
  markdown: string,
  files: LessonFile[] = [],
): void {
  api.on(`GET ${item.contentPath}`, () => ({ item, markdown, files }));
  for (const { name, byteCount } of files) {
    api.on(`GET /library/items/${item.id}/files/${name}`, () => new ArrayBuffer(byteCount));
  }
}
