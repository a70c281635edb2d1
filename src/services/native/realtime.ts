import { createSocketClient } from '../../api/socketClient';
import type { RealtimeServices } from '../realtime';

/** There is no push vendor: no token is registered, and only an open app receives anything. */
export function createRealtimeServices(apiUrl: string): RealtimeServices {
  const socket = createSocketClient(apiUrl);
  return {
    socket,
    push: {
      register: async () => null,
      onReceive: (callback) => socket.on('notification:new', callback),
    },
  };
}
