/** The phone's copy of the library: the catalog, and a directory for each stored lesson. */
import { classifyFailure } from '../api/failures';
import { TRANSFER_TIMEOUT_MS } from '../config/limits';
import { CodedError } from '../domain/failures';
import type { LessonContent, LessonFile, LibraryItem } from '../generated/api';
import type { Runtime } from '../runtime/openRuntime';
import type { FileStorage } from '../services/fileStorage';
import { addOfflineLesson, removeOfflineLesson } from '../store/librarySlice';

const CONTENT_FILE_NAME = 'content.json';

export type LibraryStore = ReturnType<typeof createLibraryStore>;

export function createLibraryStore(
  { store, sendRequest, downloadDirectory }: Runtime,
  files: FileStorage,
) {
  const catalogPath = `${downloadDirectory}/library/catalog.json`;
  const lessonsDirectory = `${downloadDirectory}/library/lessons`;
  const activeDownloads = new Map<string, Promise<string | null>>();
  let savedCatalog: LibraryItem[] | null = null;

  function getLessonPath(itemId: string, fileName: string): string {
    return `${lessonsDirectory}/${itemId}/${fileName}`;
  }

  async function readJson<Value>(path: string): Promise<Value | null> {
    const bytes = await files.read(path);
    return bytes && JSON.parse(new TextDecoder().decode(bytes));
  }

  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    try {
      await files.write(path, bytes);
    } catch (cause) {
      throw new CodedError('storage_write_failed', `Cannot write ${path}`, { cause });
    }
  }

  function writeJson(path: string, value: unknown): Promise<void> {
    return writeFile(path, new TextEncoder().encode(JSON.stringify(value)));
  }

  async function removeLesson(itemId: string): Promise<void> {
    store.dispatch(removeOfflineLesson(itemId));
    await files.removeDirectory(`${lessonsDirectory}/${itemId}`);
  }

  /** Also deletes stored lessons that the member no longer owns. */
  async function saveCatalog(items: LibraryItem[]): Promise<void> {
    if (items === savedCatalog) return;
    savedCatalog = items;
    await writeJson(catalogPath, items);
    const ownedIds = new Set(items.map(({ id }) => id));
    const storedIds = await files.listFileNames(lessonsDirectory);
    await Promise.all(storedIds.filter((id) => !ownedIds.has(id)).map(removeLesson));
  }

  async function fetchLesson({ id, contentPath }: LibraryItem): Promise<LessonContent> {
    try {
      return await sendRequest<LessonContent>({ url: contentPath });
    } catch (error) {
      if (classifyFailure(error).status === 404) await removeLesson(id);
      throw error;
    }
  }

  async function downloadMissingFile(itemId: string, name: string): Promise<string | null> {
    const path = getLessonPath(itemId, name);
    const storedUri = await files.getUri(path);
    if (storedUri) return storedUri;
    const body = await sendRequest<ArrayBuffer>({
      url: `/library/items/${itemId}/files/${name}`,
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    await writeFile(path, new Uint8Array(body));
    return files.getUri(path);
  }

  /** Downloads the file unless it is stored. Concurrent calls share one download. */
  function loadFileUri(itemId: string, { name }: LessonFile): Promise<string | null> {
    const path = getLessonPath(itemId, name);
    const download =
      activeDownloads.get(path) ??
      downloadMissingFile(itemId, name).finally(() => activeDownloads.delete(path));
    activeDownloads.set(path, download);
    return download;
  }

  /** Stores the text first, so that a failed image still leaves a lesson to read offline. */
  async function saveLesson(content: LessonContent, scope: 'images' | 'allFiles'): Promise<void> {
    const { id: itemId, version } = content.item;
    await writeJson(getLessonPath(itemId, CONTENT_FILE_NAME), content);
    for (const file of content.files) {
      if (scope === 'allFiles' || file.kind === 'image') await loadFileUri(itemId, file);
    }
    const currentNames = [CONTENT_FILE_NAME, ...content.files.map(({ name }) => name)];
    const storedNames = await files.listFileNames(`${lessonsDirectory}/${itemId}`);
    const outdatedNames = storedNames.filter(
      (name) => !currentNames.some((currentName) => name.startsWith(currentName)),
    );
    await Promise.all(outdatedNames.map((name) => files.removeFile(getLessonPath(itemId, name))));
    const hasEveryFile = currentNames.every((name) => storedNames.includes(name));
    store.dispatch(addOfflineLesson({ itemId, version, hasEveryFile }));
  }

  return {
    readCatalog: async () => savedCatalog ?? readJson<LibraryItem[]>(catalogPath),
    readLesson: (itemId: string) =>
      readJson<LessonContent>(getLessonPath(itemId, CONTENT_FILE_NAME)),
    saveCatalog,
    fetchLesson,
    saveLesson,
    removeLesson,
    loadFileUri,
  };
}
