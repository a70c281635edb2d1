import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow, RowGroup } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

const FIRST_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 20;

interface PreviewListProps<Item> {
  summary: string;
  items: Item[];
  describeItem: (item: Item) => { title: string; subtitle: string };
}

/** What saving a bulk action would do: a summary, and the first of its rows. */
export function PreviewList<Item>({ summary, items, describeItem }: PreviewListProps<Item>) {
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
