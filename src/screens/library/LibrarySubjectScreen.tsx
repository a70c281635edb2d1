import { useTranslation } from 'react-i18next';
import { CatalogPlaceholder } from '../../components/library/CatalogPlaceholder';
import { ModuleCard } from '../../components/library/ModuleCard';
import { OfflineBanner } from '../../components/ui/Banner';
import { StackHeader } from '../../components/ui/Header';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useCatalog } from '../../hooks/library/useCatalog';
import type { ScreenProps } from '../../navigation/types';

export function LibrarySubjectScreen({ route }: ScreenProps<'LibrarySubject'>) {
  const { stage, subject } = route.params;
  const { t } = useTranslation();
  const catalog = useCatalog();
  const modules = (catalog.modules ?? []).filter(
    (module) => module.stage === stage && module.subject === subject,
  );
  const countLabel = t('library.moduleCount', { count: modules.length });

  return (
    <Screen header={<StackHeader title={t(`subjects.${subject}`)} />}>
      <List
        items={modules}
        getKey={(module) => module.key}
        renderItem={(module) => <ModuleCard module={module} />}
        onRefresh={catalog.refetch}
        header={
          <>
            <OfflineBanner message={t('library.offline')} />
            {modules.length > 0 && (
              <SectionLabel label={`${t(`stages.${stage}`)} · ${countLabel}`} />
            )}
          </>
        }
        empty={<CatalogPlaceholder catalog={catalog} />}
      />
    </Screen>
  );
}
