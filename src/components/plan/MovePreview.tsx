import { useTranslation } from 'react-i18next';
import { compareEntries } from '../../domain/plan/entries';
import type { Move } from '../../domain/plan/rescheduling';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { PreviewList } from './PreviewList';

export function MovePreview({ moves }: { moves: Move[] }) {
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  return (
    <PreviewList
      summary={t('plan.moveSummary', { count: moves.length })}
      items={[...moves].sort((first, second) => compareEntries(first.entry, second.entry))}
      describeItem={({ entry: { item, lesson, child }, dueDate }) => ({
        title: lesson.title,
        subtitle: [
          `${t(`plan.steps.${item.step}`)} · ${child.name}`,
          t('plan.moveDates', {
            from: format(item.dueDate, 'shortWeekdayDayMonth'),
            to: format(dueDate, 'shortWeekdayDayMonth'),
          }),
        ].join('\n'),
      })}
    />
  );
}
