import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CodedError } from '../../domain/failures';
import { buildCompletions, buildRecordFields } from '../../domain/plan/completion';
import { filterByChild, type PlanEntry } from '../../domain/plan/entries';
import { buildMoveUpdates } from '../../domain/plan/rescheduling';
import { buildItemCreations, copyPreviousWeek } from '../../domain/plan/scheduling';
import { convertToFormValues } from '../../domain/records/form';
import { selectPeriods, selectPlanChildId, selectPlanEntries } from '../../store/planSelectors';
import { useAction } from '../useAction';
import { useDateFormatter } from '../useDateFormatter';
import { useRuntime } from '../useRuntime';
import { useSaveWithUndo } from '../useSaveWithUndo';
import { useToday } from '../useToday';

/** Opens the prefilled editor of a pending entry, or the record of a done one. */
export function useOpenEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();

  return function openEntry(entry: PlanEntry): void {
    if (entry.recordId !== null) {
      navigation.navigate('RecordDetail', { recordId: entry.recordId });
      return;
    }
    const prefill = convertToFormValues(buildRecordFields(entry, today, t));
    navigation.navigate('RecordEditor', { prefill });
  };
}

export function useMoveEntries() {
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const saveWithUndo = useSaveWithUndo();

  const [moveEntries] = useAction(async (entries: PlanEntry[], dueDate: string) => {
    const moves = entries
      .filter(({ item }) => item.dueDate !== dueDate)
      .map((entry) => ({ entry, dueDate }));
    if (moves.length === 0) return;
    const date = format(dueDate, 'shortWeekdayDayMonth');
    await saveWithUndo(buildMoveUpdates(moves), t('plan.movedTo', { count: moves.length, date }));
  });
  return moveEntries;
}

export function useCompleteEntries() {
  const { t } = useTranslation();
  const today = useToday();
  const saveWithUndo = useSaveWithUndo();

  const [completeEntries] = useAction(async (entries: PlanEntry[]) => {
    const changes = buildCompletions(entries, today, t);
    await saveWithUndo(changes, t('plan.completed', { count: changes.length }));
  });
  return completeEntries;
}

/** Copies into the week that holds the given date, for the child that the plan is filtered by. */
export function useCopyPreviousWeek() {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const saveWithUndo = useSaveWithUndo();

  const [copyWeek] = useAction(async (date: string) => {
    const state = store.getState();
    const entries = filterByChild(selectPlanEntries(state), selectPlanChildId(state));
    const items = copyPreviousWeek(entries, date, selectPeriods(state));
    if (items.length === 0) throw new CodedError('nothing_to_copy', `No item to copy to ${date}`);
    await saveWithUndo(buildItemCreations(items), t('plan.added', { count: items.length }));
  });
  return copyWeek;
}
