import { useTranslation } from 'react-i18next';
import { CatalogPlaceholder } from '../../components/library/CatalogPlaceholder';
import { LessonReader, LessonSkeleton } from '../../components/library/LessonReader';
import { StackHeader } from '../../components/ui/Header';
import { ScrollScreen } from '../../components/ui/Screen';
import { findLesson } from '../../domain/library/catalog';
import { useCatalog } from '../../hooks/library/useCatalog';
import type { ScreenProps } from '../../navigation/types';

export function LibraryLessonScreen({ navigation, route }: ScreenProps<'LibraryLesson'>) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const position = findLesson(catalog.modules ?? [], route.params.libraryItemId);

  if (!position) {
    return (
      <ScrollScreen header={<StackHeader title={t('tabs.Library')} />}>
        <CatalogPlaceholder catalog={catalog} skeleton={<LessonSkeleton />} />
      </ScrollScreen>
    );
  }
  return (
    <LessonReader
      key={position.item.id}
      position={position}
      onOpenLesson={(libraryItemId) => navigation.setParams({ libraryItemId })}
    />
  );
}
