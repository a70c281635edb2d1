import type { MemberNotification, Message, UnreadCounts } from '../generated/api';

export type NewMessage = Pick<Message, 'id' | 'conversationId' | 'text'>;

export interface SocketEvents {
  /** The first connection and each reconnection. */
  connect: undefined;
  /** The server refused or ended the connection, which is not retried until the next `connect`. */
  close: undefined;
  'message:new': Message;
  'unread:update': UnreadCounts;
  'notification:new': MemberNotification;
  'sync:changed': { revision: number };
}

export interface SocketService {
  /** Connects, and reconnects after a network failure with the token of that moment. */
  connect(getAccessToken: () => string): void;
  disconnect(): void;
  /** Returns the function that removes `listener`. Listeners outlive connections. */
  on<Name extends keyof SocketEvents>(
    name: Name,
    listener: (payload: SocketEvents[Name]) => void,
  ): () => void;
  /** Resolves to the stored message on acknowledgement, and rejects with a `CodedError`. */
  sendMessage(message: NewMessage): Promise<Message>;
}

export interface PushService {
  /** Resolves to this device's push token, or null if it has none. */
  register(): Promise<string | null>;
  /** Returns the function that removes `callback`. */
  onReceive(callback: (notification: MemberNotification) => void): () => void;
}

export interface RealtimeServices {
  socket: SocketService;
  push: PushService;
}
