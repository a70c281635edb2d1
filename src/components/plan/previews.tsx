import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { compareEntries } from '../../domain/plan/entries';
import type { Move } from '../../domain/plan/rescheduling';
import type { NewItem } from '../../domain/plan/scheduling';
import type { Lesson } from '../../generated/api';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow, RowGroup } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

const FIRST_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 20;

interface PreviewProps<Item> {
  summary: string;
  items: Item[];
  describeItem: (item: Item) => { title: string; subtitle: string; detail?: string };
}

function Preview<Item>({ summary, items, describeItem }: PreviewProps<Item>) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  return (
    <>
      <SectionLabel label={t('plan.preview')} />
      <Banner tone="primary" icon="calendar-outline" message={summary} />
      {items.length > 0 && (
        <RowGroup>
          {items.slice(0, rowCount).map((item, index) => (
            <ListRow key={index} {...describeItem(item)} />
          ))}
        </RowGroup>
      )}
      {items.length > rowCount && (
        <Button
          isCompact
          variant="plain"
          label={t('plan.showMore')}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </>
  );
}

export function MovePreview({ moves }: { moves: Move[] }) {
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  return (
    <Preview
      summary={t('plan.moveSummary', { count: moves.length })}
      items={[...moves].sort((first, second) => compareEntries(first.entry, second.entry))}
      describeItem={({ entry: { item, lesson, child }, dueDate }) => ({
        title: lesson.title,
        subtitle: `${t(`plan.steps.${item.step}`)} · ${child.name}`,
        detail: t('plan.moveDates', {
          from: format(item.dueDate, 'shortWeekdayDayMonth'),
          to: format(dueDate, 'shortWeekdayDayMonth'),
        }),
      })}
    />
  );
}

/** `items` are in date order. */
export function SchedulePreview({ items, lessons }: { items: NewItem[]; lessons: Lesson[] }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormatter();
  const summary = useSeriesSummary(items.map((item) => item.dueDate));
  const days = new Map<string, NewItem[]>();
  for (const item of items) days.set(item.dueDate, [...(days.get(item.dueDate) ?? []), item]);

  return (
    <Preview
      summary={summary ?? t('plan.schedule.allPlanned')}
      items={[...days]}
      describeItem={([date, dayItems]) => ({
        title: lessons.find(({ id }) => id === dayItems[0]?.lessonId)?.title ?? '',
        subtitle: dayItems.map(({ step }) => t(`plan.steps.${step}`)).join(' · '),
        detail: formatRelativeDate(date),
      })}
    />
  );
}

export function SeriesSummary({ dates }: { dates: string[] }) {
  const summary = useSeriesSummary(dates);
  return summary && <Banner tone="primary" icon="repeat" message={summary} />;
}

function useSeriesSummary(sortedDates: string[]): string | null {
  const { t } = useTranslation();
  const { format, formatRange } = useDateFormatter();
  const [startDate, endDate] = [sortedDates[0], sortedDates.at(-1)];
  if (!startDate || !endDate) return null;
  const period =
    startDate === endDate ? format(startDate, 'shortDate') : formatRange({ startDate, endDate });
  return `${t('plan.itemCount', { count: sortedDates.length })} · ${period}`;
}
