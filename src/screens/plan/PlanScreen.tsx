import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthView } from '../../components/plan/MonthView';
import { PlanPlaceholder } from '../../components/plan/PlanPlaceholder';
import { PlanTools } from '../../components/plan/PlanTools';
import { TodayView } from '../../components/plan/TodayView';
import { WeekView } from '../../components/plan/WeekView';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { TabHeader } from '../../components/TabHeader';
import { IconButton } from '../../components/ui/IconButton';
import { Screen, ScrollScreen, Toolbar } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Column, Row } from '../../components/ui/Stack';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/types';
import { selectHasUnits } from '../../store/planSelectors';
import { PLAN_VIEWS, setPlanView } from '../../store/planViewSlice';

export function PlanScreen({ navigation }: TabScreenProps<'Plan'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const view = useAppSelector((state) => state.planView.view);
  const hasUnits = useAppSelector(selectHasUnits);
  // A third header button would cut the title. The tools menu also opens the units.
  const isCompact = useIsCompact();
  // Null follows today, so that the week and the month roll over at midnight too.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const selection = {
    selectedDate: chosenDate ?? today,
    onSelectDate: (date: string) => setChosenDate(date === today ? null : date),
  };

  const header = (
    <>
      <TabHeader
        title={t('tabs.Plan')}
        actions={
          hasUnits &&
          !isCompact && (
            <IconButton
              icon="albums-outline"
              label={t('plan.units.title')}
              onPress={() => navigation.navigate('Units')}
            />
          )
        }
      />
      <SyncBanner />
    </>
  );

  if (!hasUnits) {
    return (
      <ScrollScreen header={header}>
        <PlanPlaceholder />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <Toolbar>
        <Row>
          <Column fills>
            <SegmentedControl
              segments={PLAN_VIEWS.map((value) => ({ value, label: t(`plan.views.${value}`) }))}
              value={view}
              onChange={(value) => dispatch(setPlanView(value))}
            />
          </Column>
          <PlanTools date={view === 'today' ? today : selection.selectedDate} />
        </Row>
      </Toolbar>
      {view === 'today' && <TodayView />}
      {view === 'week' && <WeekView {...selection} />}
      {view === 'month' && <MonthView {...selection} />}
    </Screen>
  );
}
