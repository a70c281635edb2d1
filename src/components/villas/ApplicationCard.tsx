import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../config/layout';
import type { CoordinatorApplication } from '../../generated/api';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

/** The invitation to coordinate, or the state of an application that has not become a villa. */
export function ApplicationCard({ application }: { application?: CoordinatorApplication | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = application?.status ?? 'approved';
  return (
    <Card onPress={() => navigation.navigate('CoordinatorApplication')}>
      <Row gap={spacing.gap}>
        <IconTile icon="home" tone="history" />
        <Column fills gap={2}>
          <Text variant="cardTitle">
            {status === 'approved' ? t('villas.application.invitation') : application?.proposedName}
          </Text>
          {status === 'approved' ? (
            <Text variant="control" color="primary">
              {t('villas.application.title')}
            </Text>
          ) : (
            <Tag
              tone={status === 'pending' ? 'warning' : 'other'}
              label={t(`villas.application.${status}`)}
            />
          )}
        </Column>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Row>
    </Card>
  );
}
