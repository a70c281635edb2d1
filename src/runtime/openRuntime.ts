import { baseApi } from '../api/baseApi';
import { createAnonymousHttp, createRequestSender, type SendRequest } from '../api/httpClient';
import { buildBearerHeader, createSession, type Session } from '../api/session';
import { logError } from '../domain/failures';
import type { RuntimeServices } from '../services/types';
import { refreshAccount } from '../store/accountSlice';
import { setOnline } from '../store/connectionSlice';
import { openStore, type PersistentStore } from '../store/openStore';
import { createOverflowStorage } from '../store/overflowStorage';
import { applySnapshotPage } from '../store/snapshotSlice';
import type { SyncContext } from '../sync/context';
import { createSyncEngine, type SyncEngine } from '../sync/engine';
import { createPhotoStore, type PhotoStore } from '../sync/photoStore';
import { removeUnreferencedPhotos } from '../sync/photoUploads';

const SIGNED_OUT_ACCOUNT_ID = 'signed-out';

/** Everything that belongs to one account. Signing in or out replaces it whole. */
export interface Runtime extends Pick<PersistentStore, 'store' | 'flushSlice'> {
  accountId: string;
  session: Session | null;
  sendRequest: SendRequest;
  sync: SyncEngine;
  photos: PhotoStore;
  /** The directory of `documentFiles` that a sign-out deletes. */
  downloadDirectory: string;
  /** Aborts requests and retries. Stored data stays. */
  close(): Promise<void>;
  /** Closes, then deletes the tokens, snapshot and caches. The queue, drafts and their photos stay. */
  signOut(): Promise<void>;
}

/** Opens the runtime of the stored tokens' account. Reads the disk, and waits for no request. */
export async function openRuntime(
  services: RuntimeServices,
  onSessionExpire: () => void,
): Promise<Runtime> {
  const { tokenStorage, snapshotStorage } = services;
  const abortController = new AbortController();
  const anonymousHttp = createAnonymousHttp(services, abortController.signal);
  const tokens = await tokenStorage.load();
  const session =
    tokens && createSession({ tokens, tokenStorage, anonymousHttp, onExpire: onSessionExpire });
  const accountId = session?.accountId ?? SIGNED_OUT_ACCOUNT_ID;
  const sendRequest = createRequestSender(anonymousHttp, session, () => {
    void store.dispatch(refreshAccount());
  });

  const stateStorage = createOverflowStorage(services.keyValueStorage, services.documentFiles);
  const [persistentStore, snapshot] = await Promise.all([
    openStore(accountId, stateStorage, { sendRequest }),
    snapshotStorage.load(accountId),
  ]);
  const { store, flushSlice } = persistentStore;
  if (snapshot) {
    store.dispatch(applySnapshotPage({ ...snapshot, deletions: [], replacesSnapshot: true }));
  }

  const photos = createPhotoStore(accountId, services, sendRequest);
  const context: SyncContext = {
    accountId,
    store,
    flushSlice,
    sendRequest,
    snapshotStorage,
    photos,
    heldMutationIds: new Set(),
  };
  await removeUnreferencedPhotos(context, await photos.listLocalPaths());
  const sync = createSyncEngine(context);
  const downloadDirectory = `${accountId}/downloads`;

  const unsubscribeConnectivity = services.connectivity.subscribe((isOnline) => {
    if (isOnline === store.getState().connection.isOnline) return;
    store.dispatch(setOnline(isOnline));
    const { onOnline, onOffline } = baseApi.internalActions;
    store.dispatch(isOnline ? onOnline() : onOffline());
  });
  if (session) void store.dispatch(refreshAccount());
  void sync.synchronize();

  async function close(): Promise<void> {
    unsubscribeConnectivity();
    const syncStopped = sync.stop();
    abortController.abort();
    await syncStopped;
    await persistentStore.close();
  }

  async function signOut(): Promise<void> {
    await close();
    await tokenStorage.clear();
    if (session) {
      // Not awaited: signing out works offline, and the tokens are already gone from the phone.
      const headers = buildBearerHeader(session.getTokens().refreshToken);
      createAnonymousHttp(services).post('/auth/signout', undefined, { headers }).catch(logError);
    }
    await Promise.all([
      persistentStore.removeSessionData(),
      snapshotStorage.clear(accountId),
      services.cacheFiles.removeDirectory(accountId),
      services.documentFiles.removeDirectory(downloadDirectory),
    ]);
  }

  return {
    accountId,
    session,
    store,
    flushSlice,
    sendRequest,
    sync,
    photos,
    downloadDirectory,
    close,
    signOut,
  };
}
