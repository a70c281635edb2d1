import type { RealtimeServices } from '../realtime';

export function createRealtimeServices(_apiUrl: string): RealtimeServices {
  return { push: {} };
}
