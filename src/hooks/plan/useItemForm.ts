import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getToday, shiftDate } from '../../domain/dates';
import { getWeekday } from '../../domain/plan/calendar';
import { itemFormSchema, NEW_ENTITY, type ItemFormValues } from '../../domain/plan/itemForm';
import type { PlanItemEditorParams } from '../../navigation/areas/plan';
import { selectActiveChildren, selectTables } from '../../store/entitySelectors';
import { selectPlanChildId, selectUnits } from '../../store/planSelectors';
import type { RootState } from '../../store/rootReducer';
import { useRuntime } from '../useRuntime';
import { useAppSelector } from '../useStore';

const DEFAULT_SERIES_DAY_COUNT = 27;

/** Four weeks, on the weekday of `dueDate`. */
function suggestSeries(dueDate: string) {
  return { weekdays: [getWeekday(dueDate)], endDate: shiftDate(dueDate, DEFAULT_SERIES_DAY_COUNT) };
}

function buildInitialValues(state: RootState, params: PlanItemEditorParams): ItemFormValues {
  const { planItems, lessons, units } = selectTables(state);
  const item = planItems.get(params.itemId ?? '');
  const lesson = lessons.get(item?.lessonId ?? params.lessonId ?? '');
  const unit = units.get(lesson?.unitId ?? '');
  const dueDate = item?.dueDate ?? params.dueDate ?? getToday();
  return {
    childId: unit?.childId ?? selectPlanChildId(state) ?? selectActiveChildren(state)[0]?.id ?? '',
    unitId: unit?.id ?? '',
    unitTitle: '',
    subject: null,
    lessonId: lesson?.id ?? '',
    lessonTitle: '',
    step: item?.step ?? 'theory',
    dueDate,
    repeats: params.repeats ?? false,
    ...suggestSeries(dueDate),
  };
}

/** The item editor's form. Its unit always belongs to its child, and its lesson to its unit. */
export function useItemForm(params: PlanItemEditorParams) {
  const { store } = useRuntime();
  const [defaultValues] = useState(() => buildInitialValues(store.getState(), params));
  const form = useForm({ resolver: zodResolver(itemFormSchema), defaultValues, mode: 'onChange' });
  const { control, setValue, trigger } = form;
  const [childId, unitId, lessonId] = useWatch({
    control,
    name: ['childId', 'unitId', 'lessonId'],
  });

  const units = useAppSelector(selectUnits).filter(({ unit }) => unit.childId === childId);
  const chosenUnit = units.find(({ unit }) => unit.id === unitId);
  const unit = unitId === NEW_ENTITY ? undefined : (chosenUnit ?? units.at(-1));
  const lessons = unit?.lessons ?? [];
  const chosenLesson = lessons.find(({ lesson }) => lesson.id === lessonId);
  const suggestedLesson = lessons.find(({ isDone }) => !isDone);
  const keepsNewLesson = lessonId === NEW_ENTITY && chosenUnit !== undefined;
  const validUnitId = unit?.unit.id ?? NEW_ENTITY;
  const validLesson = keepsNewLesson ? undefined : (chosenLesson ?? suggestedLesson);
  const validLessonId = validLesson?.lesson.id ?? NEW_ENTITY;

  useEffect(() => {
    if (validUnitId !== unitId) setValue('unitId', validUnitId);
    if (validLessonId !== lessonId) setValue('lessonId', validLessonId);
  }, [lessonId, setValue, unitId, validLessonId, validUnitId]);

  // The series follows the date until Repeat is turned on. From then on it is the user's choice.
  const [dueDate, repeats] = useWatch({ control, name: ['dueDate', 'repeats'] });
  useEffect(() => {
    if (!repeats) {
      const { weekdays, endDate } = suggestSeries(dueDate);
      setValue('weekdays', weekdays);
      setValue('endDate', endDate);
    }
    void trigger(['weekdays', 'endDate']);
  }, [dueDate, repeats, setValue, trigger]);

  return {
    form,
    units: units.map((progress) => progress.unit),
    lessons: lessons.map((progress) => progress.lesson),
    hasNewUnit: validUnitId === NEW_ENTITY,
    hasNewLesson: validLessonId === NEW_ENTITY,
  };
}
