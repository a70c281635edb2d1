import { useTranslation } from 'react-i18next';
import { spacing } from '../../config/layout';
import { listStages, summarizeSubjects } from '../../domain/library/catalog';
import type { Catalog } from '../../hooks/library/useCatalog';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectActiveChildren } from '../../store/entitySelectors';
import { setLibraryStage } from '../../store/librarySlice';
import { Chip, ChipRow } from '../ui/Chip';
import { List } from '../ui/List';
import { SectionLabel } from '../ui/SectionLabel';
import { CatalogPlaceholder } from './CatalogPlaceholder';
import { ContinueReadingCard } from './ContinueReadingCard';
import { EmptyLibrary } from './EmptyLibrary';
import { SubjectGrid, SubjectGridSkeleton } from './SubjectGrid';

export function LibraryBrowser({ catalog }: { catalog: Catalog }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosenStage = useAppSelector((state) => state.library.stage);
  const childStages = useAppSelector(selectActiveChildren).map((child) => child.stage);
  const modules = catalog.modules ?? [];
  const stages = listStages(modules);
  const stage = [chosenStage, ...childStages, ...stages].find(
    (candidate) => candidate !== null && stages.includes(candidate),
  );
  const subjects = summarizeSubjects(modules, stage ?? undefined);

  return (
    <List
      items={stage ? [stage] : []}
      getKey={String}
      renderItem={(shownStage) => <SubjectGrid stage={shownStage} subjects={subjects} />}
      extraData={subjects}
      onRefresh={catalog.refetch}
      bottomPadding={spacing.smallGap}
      header={
        stage && (
          <>
            <ChipRow>
              {stages.map((option) => (
                <Chip
                  key={option}
                  role="radio"
                  label={t(`stages.${option}`)}
                  isSelected={option === stage}
                  onPress={() => dispatch(setLibraryStage(option))}
                />
              ))}
            </ChipRow>
            <ContinueReadingCard
              modules={modules}
              firstItemId={subjects[0]?.modules[0]?.lessons[0]?.id}
            />
            <SectionLabel label={t('library.subjects')} />
          </>
        )
      }
      empty={
        <CatalogPlaceholder
          catalog={catalog}
          skeleton={<SubjectGridSkeleton />}
          empty={<EmptyLibrary onRefresh={catalog.refetch} />}
        />
      }
    />
  );
}
