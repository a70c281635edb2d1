import type { Postponement } from '../../domain/plan/rescheduling';
import { DaysOffScreen } from '../../screens/plan/DaysOffScreen';
import { NewLessonsScreen } from '../../screens/plan/NewLessonsScreen';
import { PlanItemEditorScreen } from '../../screens/plan/PlanItemEditorScreen';
import { PostponeScreen } from '../../screens/plan/PostponeScreen';
import { RenameLessonScreen } from '../../screens/plan/RenameLessonScreen';
import { ScheduleUnitScreen } from '../../screens/plan/ScheduleUnitScreen';
import { UnitEditorScreen } from '../../screens/plan/UnitEditorScreen';
import { UnitScreen } from '../../screens/plan/UnitScreen';
import { UnitsScreen } from '../../screens/plan/UnitsScreen';
import { EDITOR_OPTIONS, Stack } from '../Stack';

export interface PlanItemEditorParams {
  /** The item to edit. */
  itemId?: string;
  /** Opens with Repeat turned on. */
  repeats?: boolean;
  /** Initial values of a new item. */
  dueDate?: string;
  lessonId?: string;
}

export type PlanParamList = {
  Units: undefined;
  Unit: { unitId: string };
  UnitEditor: { unitId?: string };
  NewLessons: { unitId: string };
  RenameLesson: { lessonId: string };
  ScheduleUnit: { unitId: string };
  PlanItemEditor: PlanItemEditorParams;
  Postpone: Postponement;
  DaysOff: { date: string };
};

export const planScreens = (
  <>
    <Stack.Screen name="Units" component={UnitsScreen} />
    <Stack.Screen name="Unit" component={UnitScreen} />
    <Stack.Group screenOptions={EDITOR_OPTIONS}>
      <Stack.Screen name="UnitEditor" component={UnitEditorScreen} />
      <Stack.Screen name="NewLessons" component={NewLessonsScreen} />
      <Stack.Screen name="RenameLesson" component={RenameLessonScreen} />
      <Stack.Screen name="ScheduleUnit" component={ScheduleUnitScreen} />
      <Stack.Screen name="PlanItemEditor" component={PlanItemEditorScreen} />
      <Stack.Screen name="Postpone" component={PostponeScreen} />
      <Stack.Screen name="DaysOff" component={DaysOffScreen} />
    </Stack.Group>
  </>
);
