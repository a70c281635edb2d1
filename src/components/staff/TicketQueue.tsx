import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STAFF_QUERY_OPTIONS, useTicketQueueInfiniteQuery } from '../../api/staffEndpoints';
import { TICKET_STATUSES } from '../../domain/support';
import type { TicketStatus, TicketTopic } from '../../generated/api';
import { getMemberName } from '../community/memberText';
import { TicketCard } from '../support/TicketCard';
import { listTopicOptions } from '../support/topics';
import { Chip } from '../ui/Chip';
import { NoMatchState } from '../ui/EmptyState';
import { OptionSheet } from '../ui/OptionSheet';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Row } from '../ui/Stack';
import { QueueList } from './QueueList';

export function TicketQueue() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<TicketStatus>('open');
  const [topic, setTopic] = useState<TicketTopic | null>(null);
  const [isTopicSheetOpen, setIsTopicSheetOpen] = useState(false);
  const query = useTicketQueueInfiniteQuery({ status, topic }, STAFF_QUERY_OPTIONS);

  function renderEmpty() {
    if (status === 'open' && topic === null) return undefined;
    return <NoMatchState query="" onClear={clearFilters} />;
  }

  function clearFilters() {
    setStatus('open');
    setTopic(null);
  }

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
        empty={renderEmpty()}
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
          ...listTopicOptions(t),
        ]}
        value={topic}
        onSelect={setTopic}
        onClose={() => setIsTopicSheetOpen(false)}
      />
    </>
  );
}
