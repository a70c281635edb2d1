export function createRealtimeServices() {
  return { push: {} };
}
