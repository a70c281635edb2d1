import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from '../domain/arrays';
import { compareByCreation } from '../domain/entities';
import {
  buildEntries,
  compareLessons,
  filterByChild,
  indexRecordsByItem,
} from '../domain/plan/entries';
import { summarizeLesson, type UnitProgress } from '../domain/plan/units';
import type { PlanIndex } from '../domain/plan/views';
import { selectActiveChildren, selectTables } from './entitySelectors';
import type { RootState } from './rootReducer';

const selectUnitTable = (state: RootState) => selectTables(state).units;
const selectLessonTable = (state: RootState) => selectTables(state).lessons;

/** Apart from the entries, so that an edit of the plan does not read every record again. */
const selectLinkedRecords = createSelector(
  [(state: RootState) => selectTables(state).records],
  indexRecordsByItem,
);

/** Unordered. */
export const selectPlanEntries = createSelector(
  [
    (state: RootState) => selectTables(state).children,
    selectUnitTable,
    selectLessonTable,
    (state: RootState) => selectTables(state).planItems,
    selectLinkedRecords,
  ],
  (children, units, lessons, planItems, recordsByItemId) =>
    buildEntries({ children, units, lessons, planItems }, recordsByItemId),
);

export function selectPlanEntry(state: RootState, itemId: string | null | undefined) {
  return itemId ? selectPlanEntries(state).find(({ item }) => item.id === itemId) : undefined;
}

/** Earliest first. */
export const selectPeriods = createSelector(
  [(state: RootState) => selectTables(state).nonSchoolPeriods],
  (periods) =>
    [...periods.values()].sort((first, second) => {
      if (first.startDate === second.startDate) return compareByCreation(first, second);
      return first.startDate < second.startDate ? -1 : 1;
    }),
);

/** The plan's child filter. An only child is always selected, and a deleted one never is. */
export function selectPlanChildId(state: RootState): string | null {
  const children = selectActiveChildren(state);
  const child =
    children.length === 1 ? children[0] : children.find(({ id }) => id === state.planView.childId);
  return child?.id ?? null;
}

export const selectPlanIndex = createSelector(
  [selectPlanEntries, selectPlanChildId, selectPeriods],
  (entries, childId, periods): PlanIndex => ({
    childId,
    periods,
    entriesByDate: groupBy(filterByChild(entries, childId), ({ item }) => item.dueDate),
  }),
);

export function selectHasUnits(state: RootState): boolean {
  return selectUnitTable(state).size > 0;
}

/** In order of creation. */
export const selectUnits = createSelector(
  [selectUnitTable, selectLessonTable, selectPlanEntries],
  (units, lessons, entries) => {
    const entriesByLesson = groupBy(entries, ({ lesson }) => lesson.id);
    const progressByUnit = new Map<string, UnitProgress>();
    for (const unit of [...units.values()].sort(compareByCreation)) {
      progressByUnit.set(unit.id, { unit, lessons: [] });
    }
    for (const lesson of lessons.values()) {
      const progress = summarizeLesson(lesson, entriesByLesson.get(lesson.id) ?? []);
      progressByUnit.get(lesson.unitId)?.lessons.push(progress);
    }
    for (const progress of progressByUnit.values()) {
      progress.lessons.sort((first, second) => compareLessons(first.lesson, second.lesson));
    }
    return [...progressByUnit.values()];
  },
);

export function selectUnit(state: RootState, unitId: string | undefined) {
  return selectUnits(state).find(({ unit }) => unit.id === unitId);
}
