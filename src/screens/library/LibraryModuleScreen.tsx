import { useTranslation } from 'react-i18next';
import { AddToPlanButton } from '../../components/library/AddToPlanButton';
import { CatalogPlaceholder } from '../../components/library/CatalogPlaceholder';
import { LessonRow } from '../../components/library/LessonRow';
import { ModuleDownloadCard } from '../../components/library/ModuleDownloadCard';
import { ModuleProgress } from '../../components/library/ModuleProgress';
import { SUBJECT_ICONS } from '../../components/subjects';
import { OfflineBanner } from '../../components/ui/Banner';
import { StackHeader } from '../../components/ui/Header';
import { HeroCard } from '../../components/ui/HeroCard';
import { List } from '../../components/ui/List';
import { Footer, Screen, ScrollScreen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../config/layout';
import { useCatalog } from '../../hooks/library/useCatalog';
import type { ScreenProps } from '../../navigation/types';

export function LibraryModuleScreen({ route }: ScreenProps<'LibraryModule'>) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const module = catalog.modules?.find(({ key }) => key === route.params.moduleKey);

  if (!module) {
    return (
      <ScrollScreen header={<StackHeader title={t('tabs.Library')} />}>
        <CatalogPlaceholder catalog={catalog} />
      </ScrollScreen>
    );
  }
  const { name, stage, subject, lessons } = module;
  return (
    <Screen header={<StackHeader title={t(`subjects.${subject}`)} />}>
      <List
        items={lessons}
        getKey={(item) => item.id}
        renderItem={(item) => <LessonRow item={item} number={lessons.indexOf(item) + 1} />}
        onRefresh={catalog.refetch}
        bottomPadding={spacing.smallGap}
        header={
          <>
            <OfflineBanner message={t('library.offline')} />
            <HeroCard watermark={SUBJECT_ICONS[subject]}>
              <Text variant="section" color="onBrandSecondary">
                {t(`stages.${stage}`)}
              </Text>
              <Text role="heading" variant="heading" color="onBrand">
                {name}
              </Text>
              <ModuleProgress isOnBrand module={module} />
            </HeroCard>
            <ModuleDownloadCard module={module} />
            <SectionLabel label={t('library.lessons')} />
          </>
        }
      />
      <Footer>
        <AddToPlanButton source={{ title: name, subject, lessons }} />
      </Footer>
    </Screen>
  );
}
