import type { Message } from '../../generated/api';
import { toDateString } from '../dates';
import type { OutboxMessage } from './outbox';

const MAX_GROUP_GAP_MS = 5 * 60 * 1000;

export interface TimelineEntry {
  message: Message | OutboxMessage;
  /** The local date, on the first message of each day. */
  dayHeading: string | null;
  /** Whether this ends a run of one member's messages, which shares one time label. */
  endsGroup: boolean;
}

/** Each message once, newest first, in the server's order. */
export function mergeMessages(known: readonly Message[], incoming: readonly Message[]): Message[] {
  const byId = new Map([...known, ...incoming].map((message) => [message.id, message]));
  // Parsed, because the server omits a zero fraction, so its instants do not sort as text.
  return Array.from(byId.values(), (message) => ({ message, timeMs: Date.parse(message.sentAt) }))
    .sort((a, b) => b.timeMs - a.timeMs || (a.message.id < b.message.id ? 1 : -1))
    .map(({ message }) => message);
}

export function isOutboxMessage(message: Message | OutboxMessage): message is OutboxMessage {
  return 'errorCode' in message;
}

/** The rows of an inverted list: the outbox, then the history, each newest first. */
export function buildTimeline(
  history: readonly Message[],
  outbox: readonly OutboxMessage[],
): TimelineEntry[] {
  const storedIds = new Set(history.map(({ id }) => id));
  const unsent = outbox.filter(({ id }) => !storedIds.has(id)).reverse();
  const rows = [...unsent, ...mergeMessages(history, [])].map((message) => {
    const time = new Date(message.sentAt);
    return { message, time, day: time.toDateString() };
  });

  return rows.map(({ message, time, day }, index) => {
    const newer = rows[index - 1];
    const continuesGroup =
      newer?.message.senderId === message.senderId &&
      newer.day === day &&
      newer.time.getTime() - time.getTime() <= MAX_GROUP_GAP_MS;
    const startsDay = rows[index + 1]?.day !== day;
    return {
      message,
      dayHeading: startsDay ? toDateString(time) : null,
      endsGroup: !continuesGroup,
    };
  });
}
