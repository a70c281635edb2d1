import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findNearestEntries } from '../../domain/plan/completion';
import { isPending } from '../../domain/plan/entries';
import { usePlanLink } from '../../hooks/plan/usePlanLink';
import type { RecordForm } from '../../hooks/records/useRecordDraft';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlanEntries } from '../../store/planSelectors';
import { SUBJECT_ICONS } from '../subjects';
import { Chip, ChipRow } from '../ui/Chip';
import { OptionSheet } from '../ui/OptionSheet';
import { CompletionBanner } from './CompletionBanner';

/** The record editor's link to a planned item. */
export function PlanLinkField({ form }: { form: RecordForm }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormatter();
  const { childIds, date, linkedEntry, linkEntry, unlinkEntry } = usePlanLink(form);
  const entries = useAppSelector(selectPlanEntries);
  const [isOpen, setIsOpen] = useState(false);
  if (linkedEntry) return <CompletionBanner entry={linkedEntry} onUnlink={unlinkEntry} />;

  // The item that the record was opened with counts as done until the record is saved without it.
  const initialItemId = form.formState.defaultValues?.planItemId;
  const childEntries = entries
    .filter((entry) => isPending(entry) || entry.item.id === initialItemId)
    .filter(({ item }) => childIds.length === 0 || childIds.includes(item.childId));
  if (childEntries.length === 0) return null;

  return (
    <>
      <ChipRow>
        <Chip icon="link" label={t('plan.link.action')} onPress={() => setIsOpen(true)} />
      </ChipRow>
      {isOpen && (
        <OptionSheet
          isOpen
          title={t('plan.link.action')}
          options={findNearestEntries(childEntries, date).map((entry) => ({
            value: entry,
            label: entry.lesson.title,
            subtitle: [
              formatRelativeDate(entry.item.dueDate),
              t(`plan.steps.${entry.item.step}`),
              entry.child.name,
            ].join(' · '),
            icon: SUBJECT_ICONS[entry.unit.subject],
            tone: entry.unit.subject,
          }))}
          value={null}
          onSelect={linkEntry}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
