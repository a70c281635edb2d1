import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../config/layout';
import type { Villa } from '../../generated/api';
import { createStyles } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DateTile } from './DateTile';
import { RelationTag } from './RelationTag';

export function VillaCard({ villa, isSelected }: { villa: Villa; isSelected?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const details = [
    villa.distanceKm === null
      ? villa.region
      : t('villas.distance', { km: Math.max(1, Math.round(villa.distanceKm)) }),
    t('villas.familyCount', { count: villa.memberCount }),
  ];
  return (
    <Card
      testID={isSelected ? 'selected-villa-card' : 'villa-card'}
      onPress={() => navigation.navigate('VillaDetail', { villaId: villa.id })}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row gap={spacing.gap}>
        <DateTile instant={villa.nextMeetingAt} />
        <Column fills gap={2}>
          <Text variant="cardTitle">{villa.name}</Text>
          <Text variant="metadata" color="secondaryText">
            {details.join(' · ')}
          </Text>
          <RelationTag relation={villa.relation} />
        </Column>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingVertical: 11 },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}));
