import type { TFunction } from 'i18next';
import { TICKET_TOPICS } from '../../domain/support';
import type { TicketTopic } from '../../generated/api';
import type { Option } from '../ui/OptionSheet';

export const TOPIC_APPEARANCES = {
  account: { icon: 'person', tone: 'primary' },
  plan: { icon: 'ribbon', tone: 'history' },
  materials: { icon: 'library', tone: 'science' },
  app_problem: { icon: 'construct', tone: 'math' },
  other: { icon: 'chatbubble-ellipses', tone: 'other' },
} as const;

export function listTopicOptions(t: TFunction): Option<TicketTopic>[] {
  return TICKET_TOPICS.map((topic) => ({
    value: topic,
    label: t(`support.topics.${topic}`),
    ...TOPIC_APPEARANCES[topic],
  }));
}
