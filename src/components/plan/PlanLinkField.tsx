import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildRecordFields, findNearestEntries } from '../../domain/plan/completion';
import { isPending, type PlanEntry } from '../../domain/plan/entries';
import type { RecordFormValues, ValidRecordValues } from '../../domain/records/form';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectPlanEntries, selectPlanEntry } from '../../store/planSelectors';
import { SUBJECT_ICONS } from '../subjects';
import { Banner } from '../ui/Banner';
import { Chip, ChipRow } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { OptionSheet } from '../ui/OptionSheet';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface RecordFormProps {
  form: UseFormReturn<RecordFormValues, unknown, ValidRecordValues>;
}

/** The entry that saving the form completes: linked, and of one of the chosen children. */
function useLinkedEntry({ control }: RecordFormProps['form']): PlanEntry | undefined {
  const [planItemId, childIds] = useWatch({ control, name: ['planItemId', 'childIds'] });
  const entry = useAppSelector((state) => selectPlanEntry(state, planItemId));
  return entry && childIds.includes(entry.item.childId) ? entry : undefined;
}

export function CompletionBanner({ entry, onUnlink }: { entry: PlanEntry; onUnlink?: () => void }) {
  const { t } = useTranslation();
  const step = t(`plan.steps.${entry.item.step}`);
  return (
    <Banner
      tone="success"
      icon="checkmark-circle"
      message={t('plan.link.completes', { lesson: entry.lesson.title, step })}
      action={
        onUnlink && (
          <View style={styles.unlink}>
            <IconButton
              isPlain
              icon="close"
              color="success"
              label={t('plan.link.unlink')}
              onPress={onUnlink}
            />
          </View>
        )
      }
    />
  );
}

/** The record editor's link to a planned item. */
export function PlanLinkField({ form }: RecordFormProps) {
  const entry = useLinkedEntry(form);
  if (!entry) return <LinkPicker form={form} />;
  return (
    <CompletionBanner
      entry={entry}
      onUnlink={() => form.setValue('planItemId', null, EDIT_OPTIONS)}
    />
  );
}

function LinkPicker({ form }: RecordFormProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormatter();
  const [childIds, date] = useWatch({ control: form.control, name: ['childIds', 'date'] });
  const entries = useAppSelector(selectPlanEntries);
  const [isOpen, setIsOpen] = useState(false);
  const childEntries = entries.filter(
    (entry) => isPending(entry) && (childIds.length === 0 || childIds.includes(entry.item.childId)),
  );
  if (childEntries.length === 0) return null;

  /** Fills only the fields that are empty, so that nothing typed is lost. */
  function linkEntry(entry: PlanEntry) {
    const fields = buildRecordFields(entry, date, t);
    form.setValue('planItemId', fields.planItemId, EDIT_OPTIONS);
    if (childIds.length === 0) form.setValue('childIds', [fields.childId], EDIT_OPTIONS);
    for (const name of ['subject', 'title', 'body'] as const) {
      if (!form.getValues(name)?.trim()) form.setValue(name, fields[name], EDIT_OPTIONS);
    }
  }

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

/** For an overdue item, dates the record on the planned day or today in one tap. */
export function CompletionDateChips({ form }: RecordFormProps) {
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const today = useToday();
  const date = useWatch({ control: form.control, name: 'date' });
  const dueDate = useLinkedEntry(form)?.item.dueDate;
  if (!dueDate || dueDate >= today) return null;

  const plannedLabel = t('plan.link.plannedDate', { date: format(dueDate, 'shortDayMonth') });
  return (
    <ChipRow>
      {[
        { value: today, label: t('plan.link.doneToday') },
        { value: dueDate, label: plannedLabel },
      ].map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={date === value}
          onPress={() => form.setValue('date', value, EDIT_OPTIONS)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ unlink: { marginVertical: -12, marginRight: -12 } });
