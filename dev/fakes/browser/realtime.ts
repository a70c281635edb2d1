import { createSocketClient } from '../../../src/api/socketClient';
import type { RealtimeServices } from '../../../src/services/realtime';
import { FakePush } from '../push';

export function createRealtimeServices(apiUrl: string): RealtimeServices {
  const socket = createSocketClient(apiUrl);
  return { socket, push: new FakePush(socket) };
}
