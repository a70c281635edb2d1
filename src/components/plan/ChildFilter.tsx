import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectActiveChildren } from '../../store/entitySelectors';
import { selectPlanChildId } from '../../store/planSelectors';
import { setPlanChild } from '../../store/planViewSlice';
import { ChildAvatar } from '../children/ChildAvatar';
import { Chip, ChipRow } from '../ui/Chip';

interface ChildFilterProps {
  value: string | null;
  onChange: (childId: string | null) => void;
}

/** One child, or all. Renders nothing for a family with one child. */
export function ChildFilter({ value, onChange }: ChildFilterProps) {
  const { t } = useTranslation();
  const children = useAppSelector(selectActiveChildren);
  if (children.length < 2) return null;
  return (
    <ChipRow>
      <Chip
        role="radio"
        label={t('plan.allChildren')}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {children.map((child) => (
        <Chip
          key={child.id}
          role="radio"
          label={child.name}
          leading={<ChildAvatar child={child} />}
          isSelected={value === child.id}
          onPress={() => onChange(child.id)}
        />
      ))}
    </ChipRow>
  );
}

/** The filter that the plan's views and the unit list share. */
export function PlanChildFilter() {
  const dispatch = useAppDispatch();
  const childId = useAppSelector(selectPlanChildId);
  return <ChildFilter value={childId} onChange={(id) => dispatch(setPlanChild(id))} />;
}
