import type { RealtimeServices } from '../../../src/services/realtime';

export function createRealtimeServices(_apiUrl: string): RealtimeServices {
  return { push: {} };
}
