import { useTranslation } from 'react-i18next';
import { spacing } from '../../config/layout';
import type { UnitProgress } from '../../domain/plan/units';
import { useAppSelector } from '../../hooks/useStore';
import { selectTables } from '../../store/entitySelectors';
import { SUBJECT_ICONS } from '../subjects';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { FailedSyncTag } from './FailedSyncTag';

/** The content of a unit's card. */
export function UnitSummary({ progress: { unit, lessons } }: { progress: UnitProgress }) {
  const { t } = useTranslation();
  const childName = useAppSelector((state) => selectTables(state).children.get(unit.childId)?.name);
  const done = lessons.filter(({ isDone }) => isDone).length;
  const unplannedCount = lessons.filter(({ itemCount }) => itemCount === 0).length;
  const progressLabel = t('plan.units.progress', { done, count: lessons.length });
  return (
    <>
      <Row gap={spacing.gap}>
        <IconTile icon={SUBJECT_ICONS[unit.subject]} tone={unit.subject} />
        <Column fills gap={1}>
          <Text variant="cardTitle">{unit.title}</Text>
          <Text variant="metadata" color="secondaryText">
            {t(`subjects.${unit.subject}`)} · {childName}
          </Text>
        </Column>
      </Row>
      <ProgressBar label={progressLabel} value={done} total={lessons.length} tone={unit.subject} />
      <Row justify="space-between" wraps>
        <Text variant="metadata" color="secondaryText">
          {progressLabel}
        </Text>
        {unplannedCount > 0 && (
          <Text variant="metadata" weight="medium" color="warning">
            {t('plan.units.unplanned', { count: unplannedCount })}
          </Text>
        )}
      </Row>
      <FailedSyncTag entityId={unit.id} />
    </>
  );
}
