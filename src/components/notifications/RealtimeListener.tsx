export function RealtimeListener() {
  return null;
}
