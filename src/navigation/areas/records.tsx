import type { RecordFormValues } from '../../domain/records/form';
import { ChildEditorScreen } from '../../screens/children/ChildEditorScreen';
import { ChildrenScreen } from '../../screens/children/ChildrenScreen';
import { PdfExportScreen } from '../../screens/pdfExport/PdfExportScreen';
import { RecordDetailScreen } from '../../screens/records/RecordDetailScreen';
import { RecordEditorScreen } from '../../screens/records/RecordEditorScreen';
import { FailedChangesScreen } from '../../screens/sync/FailedChangesScreen';
import { EDITOR_OPTIONS, Stack } from '../Stack';

export interface RecordEditorParams {
  /** The record to edit. */
  recordId?: string;
  /** Initial values of a new record. */
  prefill?: Partial<RecordFormValues>;
  /** Reopens the draft that was on screen when the app last ended. */
  restoresDraft?: boolean;
}

export type RecordsParamList = {
  Children: undefined;
  ChildEditor: { childId?: string };
  RecordDetail: { recordId: string };
  RecordEditor: RecordEditorParams;
  /** A null `childId` opens the child of the latest record. */
  PdfExport: { childId: string | null };
  FailedChanges: undefined;
};

export const recordScreens = (
  <>
    <Stack.Screen name="Children" component={ChildrenScreen} />
    <Stack.Screen name="ChildEditor" component={ChildEditorScreen} options={EDITOR_OPTIONS} />
    <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
    <Stack.Screen name="RecordEditor" component={RecordEditorScreen} options={EDITOR_OPTIONS} />
    <Stack.Screen name="PdfExport" component={PdfExportScreen} />
    <Stack.Screen name="FailedChanges" component={FailedChangesScreen} />
  </>
);
