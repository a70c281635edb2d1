import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calculateAge } from '../../domain/dates';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectActiveChildren } from '../../store/entitySelectors';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { SectionLabel } from '../ui/SectionLabel';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { ChildAvatar } from './ChildAvatar';

const TILE_COUNT = 3;

/** The first children as tiles, for the More tab. */
export function ChildrenOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const children = useAppSelector(selectActiveChildren);
  return (
    <>
      <SectionLabel
        label={t('children.title')}
        accessory={
          <TextLink label={t('common.seeAll')} onPress={() => navigation.navigate('Children')} />
        }
      />
      <Row align="stretch">
        {children.slice(0, TILE_COUNT).map((child) => (
          <Card
            key={child.id}
            onPress={() => navigation.navigate('ChildEditor', { childId: child.id })}
            style={styles.tile}
          >
            <ChildAvatar child={child} size={46} />
            <Text variant="control" weight="semibold" isCentered numberOfLines={1}>
              {child.name}, {calculateAge(child.birthDate, today)}
            </Text>
            <Text variant="caption" weight="regular" color="secondaryText" numberOfLines={1}>
              {t(`stages.${child.stage}`)}
            </Text>
          </Card>
        ))}
        {children.length < TILE_COUNT && (
          <Card onPress={() => navigation.navigate('ChildEditor', {})} style={styles.tile}>
            <IconTile icon="add" size={46} />
            <Text variant="control" color="primary" isCentered>
              {t('children.add')}
            </Text>
          </Card>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 3, paddingHorizontal: 2, paddingVertical: 12 },
});
