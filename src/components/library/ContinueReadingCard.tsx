import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findLesson, type LibraryModule } from '../../domain/library/catalog';
import { useAppSelector } from '../../hooks/useStore';
import { HeroCard } from '../ui/HeroCard';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The lesson that was opened last, or `firstItemId` for a member who has opened none. */
export function ContinueReadingCard(props: { modules: LibraryModule[]; firstItemId?: string }) {
  const { modules, firstItemId = null } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastReadItemId = useAppSelector((state) => state.library.lastReadItemId);
  const lastRead = findLesson(modules, lastReadItemId);
  const position = lastRead ?? findLesson(modules, firstItemId);
  if (!position) return null;

  const { item, index } = position;
  const lessonLabel = t('library.lessonNumber', { number: index + 1 });
  return (
    <Touchable onPress={() => navigation.navigate('LibraryLesson', { libraryItemId: item.id })}>
      <HeroCard watermark="library">
        <Column gap={5}>
          <Text variant="section" color="onBrandSecondary">
            {t(lastRead ? 'library.continueReading' : 'library.startReading')}
          </Text>
          <Text variant="stackTitle" color="onBrand">
            {item.lessonTitle}
          </Text>
          <Text variant="metadata" color="onBrandSecondary">
            {[t(`subjects.${item.subject}`), item.module, lessonLabel].join(' · ')}
          </Text>
        </Column>
      </HeroCard>
    </Touchable>
  );
}
