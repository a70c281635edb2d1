import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTicketQueueInfiniteQuery } from '../../api/staffEndpoints';
import { TICKET_STATUSES, TICKET_TOPICS } from '../../domain/support';
import type { TicketStatus, TicketTopic } from '../../generated/api';
import { getMemberName } from '../community/memberText';
import { TicketCard, TOPIC_APPEARANCES } from '../support/TicketCard';
import { Chip } from '../ui/Chip';
import { OptionSheet } from '../ui/OptionSheet';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Row } from '../ui/Stack';
import { QUEUE_OPTIONS, QueueList } from './QueueList';

export function TicketQueue() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<TicketStatus>('open');
  const [topic, setTopic] = useState<TicketTopic | null>(null);
  const [isTopicSheetOpen, setIsTopicSheetOpen] = useState(false);
  const query = useTicketQueueInfiniteQuery({ status, topic }, QUEUE_OPTIONS);
  return (
    <>
      <QueueList
        query={query}
        getKey={(ticket) => ticket.id}
        renderItem={(ticket) => (
          <TicketCard
            ticket={ticket}
            memberName={getMemberName(ticket.member, t)}
            onPress={() => navigation.navigate('MemberTicket', { ticketId: ticket.id })}
          />
        )}
        header={
          <>
            <SegmentedControl
              segments={TICKET_STATUSES.map((value) => ({
                value,
                label: t(`support.statuses.${value}`),
              }))}
              value={status}
              onChange={setStatus}
            />
            <Row>
              <Chip
                hasChevron
                label={topic ? t(`support.topics.${topic}`) : t('staff.allTopics')}
                isSelected={topic !== null}
                onPress={() => setIsTopicSheetOpen(true)}
              />
            </Row>
          </>
        }
      />
      <OptionSheet
        isOpen={isTopicSheetOpen}
        title={t('support.topic')}
        options={[
          { value: null, label: t('staff.allTopics'), icon: 'apps' },
          ...TICKET_TOPICS.map((value) => ({
            value,
            label: t(`support.topics.${value}`),
            ...TOPIC_APPEARANCES[value],
          })),
        ]}
        value={topic}
        onSelect={setTopic}
        onClose={() => setIsTopicSheetOpen(false)}
      />
    </>
  );
}
