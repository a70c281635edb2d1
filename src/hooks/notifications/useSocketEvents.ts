import { useEffect } from 'react';
import { communityApi } from '../../api/communityEndpoints';
import { fetchMissedMessages, resendOutbox, storeMessages } from '../../api/liveMessages';
import { useRuntime, useServices } from '../useRuntime';

const { invalidateTags, updateQueryData } = communityApi.util;

/** The data that can change unannounced while the socket is closed. */
const LIVE_TAGS = [
  'achievements',
  'messaging',
  'notifications',
  'staff',
  'support',
  'thread',
  'villas',
] as const;

/** Applies the socket's events to the store, and refetches what a disconnection missed. */
export function useSocketEvents(): void {
  const { socket } = useServices();
  const { store, sync } = useRuntime();

  useEffect(() => {
    const { dispatch } = store;
    let hasConnected = false;

    const removeListeners = [
      socket.on('connect', () => {
        dispatch(fetchMissedMessages());
        dispatch(resendOutbox(socket));
        dispatch(invalidateTags([...LIVE_TAGS]));
        // The launch has its own sync.
        if (hasConnected) void sync.synchronize();
        hasConnected = true;
      }),
      socket.on('message:new', (message) => {
        void dispatch(storeMessages(message.conversationId, [message]));
        dispatch(invalidateTags(['messaging']));
      }),
      socket.on('unread:update', (counts) => {
        dispatch(updateQueryData('getUnreadCounts', undefined, () => counts));
      }),
      socket.on('sync:changed', ({ revision }) => {
        if (revision !== store.getState().snapshot.cursor) void sync.synchronize();
        dispatch(invalidateTags(['achievements']));
      }),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [socket, store, sync]);
}
