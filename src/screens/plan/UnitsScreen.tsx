import { useTranslation } from 'react-i18next';
import { PlanChildFilter } from '../../components/plan/ChildFilter';
import { PlanPlaceholder } from '../../components/plan/PlanPlaceholder';
import { UnitSummary } from '../../components/plan/UnitSummary';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { StackHeader } from '../../components/ui/Header';
import { List } from '../../components/ui/List';
import { Footer, Screen } from '../../components/ui/Screen';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectPlanChildId, selectUnits } from '../../store/planSelectors';

export function UnitsScreen({ navigation }: ScreenProps<'Units'>) {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const childId = useAppSelector(selectPlanChildId);
  const units = useAppSelector(selectUnits)
    .filter(({ unit }) => childId === null || unit.childId === childId)
    .reverse();

  return (
    <Screen header={<StackHeader title={t('plan.units.title')} />}>
      <SyncBanner />
      <List
        items={units}
        getKey={({ unit }) => unit.id}
        renderItem={(progress) => (
          <Card onPress={() => navigation.navigate('Unit', { unitId: progress.unit.id })}>
            <UnitSummary progress={progress} />
          </Card>
        )}
        header={<PlanChildFilter />}
        empty={<PlanPlaceholder />}
        onRefresh={sync.synchronize}
      />
      {units.length > 0 && (
        <Footer>
          <Button
            icon="add"
            label={t('plan.units.new')}
            onPress={() => navigation.navigate('UnitEditor', {})}
          />
        </Footer>
      )}
    </Screen>
  );
}
