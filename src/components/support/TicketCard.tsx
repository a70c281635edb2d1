import { useTranslation } from 'react-i18next';
import { spacing } from '../../config/layout';
import type { Ticket, TicketStatus } from '../../generated/api';
import { useElapsedTimeFormatter } from '../../hooks/useElapsedTimeFormatter';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TOPIC_APPEARANCES } from './topics';

const STATUS_APPEARANCES = {
  open: { icon: 'time-outline', tone: 'warning' },
  answered: { icon: 'chatbubble', tone: 'success' },
  closed: { icon: 'checkmark', tone: 'other' },
} as const;

export function TicketStatusTag({ status }: { status: TicketStatus }) {
  const { t } = useTranslation();
  return <Tag {...STATUS_APPEARANCES[status]} label={t(`support.statuses.${status}`)} />;
}

interface TicketCardProps {
  ticket: Ticket;
  /** Shown to staff. */
  memberName?: string;
  onPress: () => void;
}

export function TicketCard({ ticket, memberName, onPress }: TicketCardProps) {
  const { t } = useTranslation();
  const formatElapsedTime = useElapsedTimeFormatter();
  return (
    <Card onPress={onPress}>
      <Row gap={spacing.gap} align="flex-start">
        <IconTile {...TOPIC_APPEARANCES[ticket.topic]} />
        <Column fills gap={0}>
          <Row wraps gap={4} justify="space-between">
            <Text variant="cardTitle">{t(`support.topics.${ticket.topic}`)}</Text>
            <TicketStatusTag status={ticket.status} />
          </Row>
          <Text variant="metadata" color="secondaryText">
            {[memberName, formatElapsedTime(ticket.createdAt)].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      <Text variant="control" weight="regular" numberOfLines={2}>
        {ticket.excerpt}
      </Text>
    </Card>
  );
}
