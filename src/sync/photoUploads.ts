import { classifyFailure, isRequestRefusal } from '../api/failures';
import { getLocalPhotoPath, type QueuedMutation } from '../domain/queue/mutations';
import { forgetUpload, recordUpload } from '../store/queueSlice';
import type { SyncContext } from './context';
import { markFailed } from './push';

function findPendingMutations({ store }: SyncContext): QueuedMutation[] {
  return store.getState().queue.mutations.filter(({ state }) => state.status === 'pending');
}

/** Uploads the photos that pending mutations wait for, calling `onUpload` after each. */
export async function uploadQueuedPhotos(context: SyncContext, onUpload: () => void) {
  const { store, photos } = context;
  const localPaths = new Set(findPendingMutations(context).map(getLocalPhotoPath));
  for (const localPath of localPaths) {
    if (localPath === null || store.getState().queue.uploadedPaths[localPath]) continue;
    try {
      const serverPath = await photos.uploadLocalPhoto(localPath);
      store.dispatch(recordUpload({ localPath, serverPath }));
      onUpload();
    } catch (error) {
      const failure = classifyFailure(error);
      if (!isRequestRefusal(failure) && failure.code !== 'photo_missing') throw error;
      const mutations = findPendingMutations(context).filter(
        (mutation) => getLocalPhotoPath(mutation) === localPath,
      );
      markFailed(context, mutations, failure.code);
    }
  }
}

/** Deletes each of `localPaths` that no mutation or draft refers to. */
export async function removeUnreferencedPhotos(context: SyncContext, localPaths: string[]) {
  if (localPaths.length === 0) return;
  // The queue on disk must not outlive a photo that it refers to.
  await context.flushSlice('queue');
  const { queue, drafts } = context.store.getState();
  const referencedPaths = new Set([
    drafts.record?.values.photoPath,
    ...queue.mutations.flatMap(({ fields, baseFields }) => [
      fields.photoPath,
      baseFields?.photoPath,
    ]),
  ]);
  for (const localPath of localPaths.filter((path) => !referencedPaths.has(path))) {
    await context.photos.removeLocalPhoto(localPath);
    context.store.dispatch(forgetUpload(localPath));
  }
}
