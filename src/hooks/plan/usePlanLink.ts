import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildRecordFields } from '../../domain/plan/completion';
import type { PlanEntry } from '../../domain/plan/entries';
import { selectPlanEntry } from '../../store/planSelectors';
import type { RecordForm } from '../records/useRecordDraft';
import { useAppSelector } from '../useStore';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The record form's link to a planned item, and the edits that the link offers. */
export function usePlanLink(form: RecordForm) {
  const { t } = useTranslation();
  const [planItemId, childIds, date] = useWatch({
    control: form.control,
    name: ['planItemId', 'childIds', 'date'],
  });
  const entry = useAppSelector((state) => selectPlanEntry(state, planItemId));

  /** Fills only the fields that are empty, so that nothing typed is lost. */
  function linkEntry(nextEntry: PlanEntry) {
    const fields = buildRecordFields(nextEntry, date, t);
    form.setValue('planItemId', fields.planItemId, EDIT_OPTIONS);
    if (childIds.length === 0) form.setValue('childIds', [fields.childId], EDIT_OPTIONS);
    for (const name of ['subject', 'title', 'body'] as const) {
      if (!form.getValues(name)?.trim()) form.setValue(name, fields[name], EDIT_OPTIONS);
    }
  }

  return {
    childIds,
    date,
    /** The entry that saving the form completes: linked, and of one of the chosen children. */
    linkedEntry: entry && childIds.includes(entry.item.childId) ? entry : undefined,
    linkEntry,
    unlinkEntry: () => form.setValue('planItemId', null, EDIT_OPTIONS),
    setDate: (nextDate: string) => form.setValue('date', nextDate, EDIT_OPTIONS),
  };
}
