import { useEffect } from 'react';
import { refreshAccount } from '../../store/accountSlice';
import { calculateRetryDelayMs } from '../../sync/retryingTask';
import { useRuntime, useServices } from '../useRuntime';
import { useIsOnline } from '../useStore';
import { useIsAppActive } from './useIsAppActive';

/** Keeps the socket open while the app is online and in the foreground. */
export function useSocketConnection(): void {
  const { socket } = useServices();
  const { session, store } = useRuntime();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!session || !isOnline || !isAppActive) return;
    const connect = () => socket.connect(() => session.getTokens().accessToken);
    let closeCount = 0;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    const removeListeners = [
      socket.on('connect', () => (closeCount = 0)),
      socket.on('close', () => {
        // `GET /me` renews an expired token, or leaves Home if the plan or the session has ended.
        void store.dispatch(refreshAccount());
        reconnectTimer = setTimeout(connect, calculateRetryDelayMs(++closeCount));
      }),
    ];
    connect();

    return () => {
      removeListeners.forEach((removeListener) => removeListener());
      clearTimeout(reconnectTimer);
      socket.disconnect();
    };
  }, [isAppActive, isOnline, session, socket, store]);
}
