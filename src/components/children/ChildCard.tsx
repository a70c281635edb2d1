import { useTranslation } from 'react-i18next';
import { spacing } from '../../config/layout';
import { calculateAge } from '../../domain/dates';
import type { Child } from '../../generated/api';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectRecordCountsByChild } from '../../store/entitySelectors';
import { SyncStatusTag } from '../sync/SyncStatusTag';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { ChildAvatar } from './ChildAvatar';

export function ChildCard({ child, onPress }: { child: Child; onPress: () => void }) {
  const { t } = useTranslation();
  const age = calculateAge(child.birthDate, useToday());
  const recordCount = useAppSelector((state) => selectRecordCountsByChild(state).get(child.id));
  const details = [t('children.age', { count: Math.max(0, age) }), t(`stages.${child.stage}`)];
  return (
    <Card onPress={onPress}>
      <Row gap={spacing.gap}>
        <ChildAvatar child={child} size={48} />
        <Column fills gap={0}>
          <Text variant="cardTitle">{child.name}</Text>
          <Text variant="metadata" color="secondaryText">
            {details.join(' · ')}
          </Text>
          <Text variant="metadata" color="secondaryText">
            {t('records.count', { count: recordCount ?? 0 })}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Row>
      <SyncStatusTag entityId={child.id} />
      {child.learningStyle !== '' && (
        <Text variant="control" weight="regular" numberOfLines={3}>
          {child.learningStyle}
        </Text>
      )}
      {child.interests.length > 0 && (
        <Row gap={6} wraps>
          {child.interests.map((interest, index) => (
            <Tag key={index} tone="primary" label={interest} />
          ))}
        </Row>
      )}
    </Card>
  );
}
