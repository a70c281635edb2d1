import { io, type Socket } from 'socket.io-client';
import { CodedError } from '../domain/failures';
import type { ErrorResponse, Message } from '../generated/api';
import type { SocketEvents, SocketService } from '../services/realtime';
import { createEventEmitter } from './eventEmitter';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

type Acknowledgement = { message: Message } | { error: ErrorResponse };

export function createSocketClient(apiUrl: string): SocketService {
  const events = createEventEmitter<SocketEvents>();
  let socket: Socket | null = null;

  function disconnect(): void {
    socket?.off().offAny().disconnect();
    socket = null;
  }

  function connect(getAccessToken: () => string): void {
    disconnect();
    // A new socket each time, so that nothing buffered for one account is sent as another.
    const { origin, pathname } = new URL(apiUrl);
    const current = io(origin, {
      path: `${pathname.replace(/\/$/, '')}/socket.io`,
      forceNew: true,
      transports: ['websocket'],
      auth: (provideAuth) => provideAuth({ token: getAccessToken() }),
    });
    // `active` is true while socket.io reconnects by itself.
    const reportIfClosed = () => !current.active && events.emit('close', undefined);
    current.on('connect', () => events.emit('connect', undefined));
    current.on('connect_error', reportIfClosed).on('disconnect', reportIfClosed);
    current.onAny(events.emit);
    socket = current;
  }

  return {
    connect,
    disconnect,
    on: events.on,
    async sendMessage(message) {
      if (!socket) throw new CodedError('network', 'The socket is not open');
      const acknowledgement: Acknowledgement = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck('message:send', message)
        .catch((cause: unknown) => {
          throw new CodedError('network', 'message:send was not acknowledged', { cause });
        });
      if ('message' in acknowledgement) return acknowledgement.message;
      throw new CodedError(acknowledgement.error.code, acknowledgement.error.message);
    },
  };
}
