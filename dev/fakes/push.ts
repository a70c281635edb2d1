import { createEventEmitter } from '../../src/api/eventEmitter';
import type { MemberNotification } from '../../src/generated/api';
import type { PushService, SocketService } from '../../src/services/realtime';

export const FAKE_PUSH_TOKEN = 'development-push-token';

/** Registers a token, and delivers the socket's notifications and those passed to `emit`. */
export class FakePush implements PushService {
  private readonly events = createEventEmitter<{ receive: MemberNotification }>();

  constructor(socket: SocketService) {
    socket.on('notification:new', (notification) => this.emit(notification));
  }

  async register(): Promise<string> {
    return FAKE_PUSH_TOKEN;
  }

  onReceive(callback: (notification: MemberNotification) => void): () => void {
    return this.events.on('receive', callback);
  }

  emit(notification: MemberNotification): void {
    this.events.emit('receive', notification);
  }
}
