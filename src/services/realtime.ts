export interface RealtimeServices {
  push: object;
}
