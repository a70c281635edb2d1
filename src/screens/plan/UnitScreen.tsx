import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { LessonRow } from '../../components/plan/LessonRow';
import { PlanIllustration } from '../../components/plan/PlanIllustration';
import { UnitMenu } from '../../components/plan/UnitMenu';
import { UnitSummary } from '../../components/plan/UnitSummary';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { List } from '../../components/ui/List';
import { Footer, Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { TextLink } from '../../components/ui/TextLink';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectUnit } from '../../store/planSelectors';

export function UnitScreen({ navigation, route }: ScreenProps<'Unit'>) {
  const { unitId } = route.params;
  const { t } = useTranslation();
  const progress = useAppSelector((state) => selectUnit(state, unitId));
  if (!progress) return <NotFoundScreen title={t('plan.form.unit')} />;

  const lessons = progress.lessons.map(({ lesson }) => lesson);
  const addLessons = {
    icon: 'add',
    label: t('plan.lessons.add'),
    onPress: () => navigation.navigate('NewLessons', { unitId }),
  } as const;

  return (
    <Screen
      header={
        <StackHeader title={t('plan.form.unit')} actions={<UnitMenu progress={progress} />} />
      }
    >
      <SyncBanner />
      <List
        items={progress.lessons}
        getKey={({ lesson }) => lesson.id}
        renderItem={(lessonProgress) => <LessonRow progress={lessonProgress} lessons={lessons} />}
        header={
          <>
            <Card>
              <UnitSummary progress={progress} />
            </Card>
            {lessons.length > 0 && (
              <SectionLabel
                label={t('plan.lessons.title')}
                accessory={<TextLink {...addLessons} />}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            illustration={<PlanIllustration />}
            title={t('plan.lessons.emptyTitle')}
            message={t('plan.lessons.hint')}
          >
            <Button {...addLessons} />
          </EmptyState>
        }
      />
      {lessons.length > 0 && (
        <Footer>
          <Button
            icon="calendar-outline"
            label={t('plan.schedule.title')}
            onPress={() => navigation.navigate('ScheduleUnit', { unitId })}
          />
        </Footer>
      )}
    </Screen>
  );
}
