/** Reads from the parent's own message which child and which day a draft is about. */
import type { AssistantDraft, AssistantExchange } from '../../generated/api';
import { shiftDate, toDateString } from '../dates';
import type { StoredRecord } from '../entities';
import { foldText } from '../text';

export interface DraftPrefill extends AssistantDraft {
  childIds: string[];
  date: string;
  /** False when `date` is only the day on which the message was sent. */
  namesEarlierDay: boolean;
}

interface NamedChild {
  id: string;
  name: string;
}

/** A day that follows "since" or "de", or is possessive, dates something other than the account. */
const DAY_MENTION =
  /(?:\b(since|from|than|desde|de|que) )?\b(day before yesterday|antes de ontem|anteontem|yesterday|last night|ontem|today|hoje|hj)\b( s\b)?/g;
const DAY_OFFSETS: Record<string, number> = {
  'day before yesterday': -2,
  'antes de ontem': -2,
  anteontem: -2,
  yesterday: -1,
  'last night': -1,
  ontem: -1,
};

function splitWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function findDayOffset(text: string): number {
  for (const match of splitWords(text).join(' ').matchAll(DAY_MENTION)) {
    const [, preposition, day = '', possessive] = match;
    if (!preposition && !possessive) return DAY_OFFSETS[day] ?? 0;
  }
  return 0;
}

/** A full name counts first, so "Maria Clara" does not also select her sisters Maria and Clara. */
export function findNamedChildIds(text: string, children: readonly NamedChild[]): string[] {
  let remainingText = ` ${splitWords(text).join(' ')} `;
  const names = children
    .map(({ id, name }) => ({ id, words: splitWords(name) }))
    .sort((first, second) => second.words.length - first.words.length);
  const firstNames = names.map(({ id, words }) => ({ id, words: words.slice(0, 1) }));
  const namedIds = new Set<string>();
  for (const { id, words } of [...names, ...firstNames]) {
    const name = ` ${words.join(' ')} `;
    if (words.length === 0 || !remainingText.includes(name)) continue;
    namedIds.add(id);
    remainingText = remainingText.split(name).join(' - ');
  }
  return children.map(({ id }) => id).filter((id) => namedIds.has(id));
}

export function buildPrefill(
  { requestText, createdAt }: Pick<AssistantExchange, 'requestText' | 'createdAt'>,
  draft: AssistantDraft,
  children: readonly NamedChild[],
): DraftPrefill {
  const dayOffset = findDayOffset(requestText);
  const childIds =
    children.length === 1 ? children.map(({ id }) => id) : findNamedChildIds(requestText, children);
  const date = shiftDate(toDateString(new Date(createdAt)), dayOffset);
  return { ...draft, childIds, date, namesEarlierDay: dayOffset < 0 };
}

/** The member may have edited the draft's title or its text before saving, so either is enough. */
export function isSavedDraft(record: StoredRecord, prefill: DraftPrefill): boolean {
  if (record.date !== prefill.date) return false;
  if (record.body === prefill.body) return true;
  const isForNamedChild =
    prefill.childIds.length === 0 || prefill.childIds.includes(record.childId);
  return record.title === prefill.title && isForNamedChild;
}
