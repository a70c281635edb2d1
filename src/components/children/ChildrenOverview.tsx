import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calculateAge } from '../../domain/dates';
import type { Child } from '../../generated/api';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectActiveChildren } from '../../store/entitySelectors';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow, RowGroup } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { ChildAvatar } from './ChildAvatar';

const TILE_COUNT = 3;
/** What fits beside the age on a tile, at 320 points. */
const MAX_TILE_NAME_LENGTH = 7;

/** The first children for the More tab: tiles, or rows where a tile would cut a name. */
export function ChildrenOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const shown: ShownChildren = {
    items: useAppSelector(selectActiveChildren).slice(0, TILE_COUNT),
    onOpen: (childId) => navigation.navigate('ChildEditor', { childId }),
  };
  const hasLongName = shown.items.some(({ name }) => name.length > MAX_TILE_NAME_LENGTH);
  return (
    <>
      <SectionLabel
        label={t('children.title')}
        accessory={
          <TextLink label={t('common.seeAll')} onPress={() => navigation.navigate('Children')} />
        }
      />
      {isLargeText || hasLongName ? <ChildRows {...shown} /> : <ChildTiles {...shown} />}
    </>
  );
}

interface ShownChildren {
  items: Child[];
  /** Opens the child's editor, or an empty one. */
  onOpen: (childId?: string) => void;
}

function ChildTiles({ items, onOpen }: ShownChildren) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Row align="stretch">
      {items.map((child) => (
        <Card key={child.id} onPress={() => onOpen(child.id)} style={styles.tile}>
          <ChildAvatar child={child} size={46} />
          <Text variant="control" weight="semibold" isCentered numberOfLines={1}>
            {child.name}, {calculateAge(child.birthDate, today)}
          </Text>
          <Text
            variant="caption"
            weight="regular"
            color="secondaryText"
            isCentered
            numberOfLines={1}
          >
            {t(`stages.${child.stage}`)}
          </Text>
        </Card>
      ))}
      {items.length < TILE_COUNT && (
        <Card onPress={() => onOpen()} style={styles.tile}>
          <IconTile icon="add" size={46} />
          <Text variant="control" color="primary" isCentered>
            {t('children.add')}
          </Text>
        </Card>
      )}
    </Row>
  );
}

function ChildRows({ items, onOpen }: ShownChildren) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <RowGroup>
      {items.map((child) => (
        <ListRow
          key={child.id}
          leading={<ChildAvatar child={child} size={36} />}
          title={`${child.name}, ${calculateAge(child.birthDate, today)}`}
          subtitle={t(`stages.${child.stage}`)}
          onPress={() => onOpen(child.id)}
        />
      ))}
      {items.length < TILE_COUNT && (
        <ListRow icon="add" title={t('children.add')} onPress={() => onOpen()} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 3, paddingHorizontal: 2, paddingVertical: 12 },
});
