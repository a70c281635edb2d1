import type { Message } from '../../generated/api';

export const MAX_MESSAGE_LENGTH = 2000;

const TRANSIENT_ERROR_CODES = ['network', 'unauthorized', 'service_unavailable'];

/** `sentAt` is the phone's time until the server acknowledges the message. */
export interface OutboxMessage extends Message {
  /** Why the last attempt failed; null while the message is being sent or waits for a network. */
  errorCode: string | null;
}

/** A message that the server refused waits for the member to retry or delete it. */
export function canResendAutomatically({ errorCode }: OutboxMessage): boolean {
  return errorCode === null || TRANSIENT_ERROR_CODES.includes(errorCode);
}
