import { useTranslation } from 'react-i18next';
import { buildDeletion } from '../../domain/changes';
import { useAction } from '../../hooks/useAction';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectTables } from '../../store/entitySelectors';
import { selectPeriods } from '../../store/planSelectors';
import { IconButton } from '../ui/IconButton';
import { ListRow, RowGroup } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

/** Current and future periods first, then past ones from the most recent. */
export function DaysOffList() {
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const today = useToday();
  const saveWithUndo = useSaveWithUndo();
  const periods = useAppSelector(selectPeriods);
  const children = useAppSelector((state) => selectTables(state).children);
  const [removePeriod] = useAction((periodId: string) =>
    saveWithUndo([buildDeletion('nonSchoolPeriods', periodId)], t('plan.daysOff.removed')),
  );
  if (periods.length === 0) return null;

  const sortedPeriods = [
    ...periods.filter(({ endDate }) => endDate >= today),
    ...periods.filter(({ endDate }) => endDate < today).reverse(),
  ];
  return (
    <>
      <SectionLabel label={t('plan.daysOff.marked')} />
      <RowGroup>
        {sortedPeriods.map((period) => (
          <ListRow
            key={period.id}
            icon="cafe-outline"
            tone="other"
            title={formatRange(period)}
            subtitle={children.get(period.childId ?? '')?.name ?? t('plan.daysOff.family')}
            trailing={
              <IconButton
                isPlain
                icon="trash-outline"
                label={t('plan.daysOff.remove', { period: formatRange(period) })}
                onPress={() => removePeriod(period.id)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
