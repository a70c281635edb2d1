import { jwtDecode } from 'jwt-decode';
import { createEventEmitter } from '../../../src/api/eventEmitter';
import { CodedError } from '../../../src/domain/failures';
import type { Message } from '../../../src/generated/api';
import type { NewMessage, SocketEvents, SocketService } from '../../../src/services/realtime';
import { FakePush } from '../push';

/** A socket and its server in one process, with outages and refusals on demand. */
export class MemorySocketServer implements SocketService {
  /** Every stored message, oldest first. */
  readonly messages: Message[] = [];
  /** While set, `message:send` is refused with this code. */
  refusalCode: string | null = null;
  /** While set, a message is stored but neither acknowledged nor echoed. */
  dropsAcknowledgements = false;

  private readonly events = createEventEmitter<SocketEvents>();
  private accessToken: string | null = null;
  private isReachable = true;

  readonly on = this.events.on;

  get isConnected(): boolean {
    return this.accessToken !== null && this.isReachable;
  }

  connect(getAccessToken: () => string): void {
    this.accessToken = getAccessToken();
    this.emit('connect', undefined);
  }

  disconnect(): void {
    this.accessToken = null;
  }

  async sendMessage(newMessage: NewMessage): Promise<Message> {
    if (!this.accessToken || !this.isReachable) throw new CodedError('network', 'Not connected');
    if (this.refusalCode) throw new CodedError(this.refusalCode, 'message:send was refused');
    let message = this.messages.find(({ id }) => id === newMessage.id);
    if (!message) {
      const senderId = jwtDecode<{ sub: string }>(this.accessToken).sub;
      message = { ...newMessage, senderId, sentAt: new Date().toISOString() };
      this.messages.push(message);
      if (!this.dropsAcknowledgements) this.emit('message:new', message);
    }
    if (this.dropsAcknowledgements) throw new CodedError('network', 'No acknowledgement');
    return message;
  }

  /** Stores another member's message, and delivers it if the app is connected. */
  addMessage(message: Message): void {
    this.messages.push(message);
    this.emit('message:new', message);
  }

  /** An event is lost while the app is not connected, as on the real server. */
  emit<Name extends keyof SocketEvents>(name: Name, payload: SocketEvents[Name]): void {
    if (this.isConnected) this.events.emit(name, payload);
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    this.emit('connect', undefined);
  }

  /** Ends the connection, as an expired token or plan does. */
  closeConnection(): void {
    this.disconnect();
    this.events.emit('close', undefined);
  }
}

export function createRealtimeServices() {
  const socket = new MemorySocketServer();
  return { socket, push: new FakePush(socket) };
}
