import { useTranslation } from 'react-i18next';
import { groupBy } from '../../domain/arrays';
import type { NewItem } from '../../domain/plan/scheduling';
import type { Lesson } from '../../generated/api';
import { useSeriesSummary } from '../../hooks/plan/useSeriesSummary';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { PreviewList } from './PreviewList';

/** `items` are in date order. */
export function SchedulePreview({ items, lessons }: { items: NewItem[]; lessons: Lesson[] }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormatter();
  const summary = useSeriesSummary(items.map((item) => item.dueDate));
  const days = groupBy(items, ({ dueDate }) => dueDate);

  return (
    <PreviewList
      summary={summary ?? t('plan.schedule.allPlanned')}
      items={[...days]}
      describeItem={([date, dayItems]) => ({
        title: lessons.find(({ id }) => id === dayItems[0]?.lessonId)?.title ?? '',
        subtitle: [
          formatRelativeDate(date),
          ...dayItems.map(({ step }) => t(`plan.steps.${step}`)),
        ].join(' · '),
      })}
    />
  );
}
