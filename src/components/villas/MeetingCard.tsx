import type { ReactNode } from 'react';
import { spacing } from '../../config/layout';
import type { Meeting } from '../../generated/api';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DateTile } from './DateTile';

export function MeetingCard({ meeting, action }: { meeting: Meeting; action?: ReactNode }) {
  const { format } = useDateFormatter();
  const { startsAt, details } = meeting;
  const weekday = format(startsAt, 'weekday');
  const time = format(startsAt, 'time');
  return (
    <Card>
      <Row gap={spacing.gap}>
        <DateTile instant={startsAt} />
        <Column fills gap={2}>
          <Text variant="cardTitle">{details?.title ?? weekday}</Text>
          <Text variant="metadata" color="secondaryText">
            {details ? `${weekday} · ${time}` : time}
          </Text>
        </Column>
        {action}
      </Row>
      {details && (
        <Row gap={6} align="flex-start">
          <Icon name="location" size={18} color="primary" />
          <Text variant="control" selectable>
            {details.address}
          </Text>
        </Row>
      )}
      {Boolean(details?.notes) && (
        <Text variant="control" weight="regular" color="secondaryText">
          {details?.notes}
        </Text>
      )}
    </Card>
  );
}
