import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { v4 as createId } from 'uuid';
import { useToast } from '../../components/ui/Toast';
import { getToday } from '../../domain/dates';
import { extractFields } from '../../domain/entities';
import {
  convertToFormValues,
  recordFormSchema,
  type RecordDraft,
  type RecordFormValues,
  type ValidRecordValues,
} from '../../domain/records/form';
import type { RecordEditorParams } from '../../navigation/areas/records';
import { selectAccountPhase } from '../../store/accountPhase';
import { setRecordDraft } from '../../store/draftsSlice';
import { selectActiveChildren, selectTables } from '../../store/entitySelectors';
import type { RootState } from '../../store/rootReducer';
import { useRuntime, useServices } from '../useRuntime';

export type RecordForm = UseFormReturn<RecordFormValues, unknown, ValidRecordValues>;

/** Redux freezes what it stores, and the form goes on mutating its own values. */
function copyValues(values: RecordFormValues): RecordFormValues {
  return { ...values, childIds: [...values.childIds] };
}

function createDraft(state: RootState, { recordId, prefill }: RecordEditorParams): RecordDraft {
  const record = recordId ? selectTables(state).records.get(recordId) : undefined;
  const children = selectActiveChildren(state);
  if (record) {
    const fields = extractFields<'records'>(record);
    return {
      id: createId(),
      original: { id: record.id, fields },
      values: convertToFormValues(fields),
    };
  }
  return {
    id: createId(),
    original: null,
    values: {
      childIds: children.length === 1 ? children.map((child) => child.id) : [],
      date: getToday(),
      subject: null,
      title: '',
      body: '',
      photoPath: null,
      planItemId: null,
      ...prefill,
    },
  };
}

/** The editor's form. From the first edit until the editor closes, it is also kept on disk. */
export function useRecordDraft(params: RecordEditorParams) {
  const { store, photos } = useRuntime();
  const { photoPicker } = useServices();
  const toast = useToast();
  const [draft] = useState(() => {
    const state = store.getState();
    return (params.restoresDraft && state.drafts.record) || createDraft(state, params);
  });
  const form = useForm({ resolver: zodResolver(recordFormSchema), defaultValues: draft.values });
  const { subscribe, setValue, getValues } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          store.dispatch(setRecordDraft({ ...draft, values: copyValues(values) })),
      }),
    [draft, store, subscribe],
  );

  // The draft goes only when the user leaves. If the session or the plan ends first, it stays.
  useEffect(
    () => () => {
      if (selectAccountPhase(store.getState()) === 'home') store.dispatch(setRecordDraft(null));
    },
    [store],
  );

  useEffect(() => {
    async function recoverPhoto() {
      const result = await photoPicker.recoverInterruptedPick();
      if (result.status !== 'picked') return;
      setValue('photoPath', await photos.addLocalPhoto(result.jpegBytes), { shouldDirty: true });
    }
    if (params.restoresDraft) recoverPhoto().catch(toast.showError);
  }, [params.restoresDraft, photoPicker, photos, setValue, toast]);

  function storeDraft(): void {
    store.dispatch(setRecordDraft({ ...draft, values: copyValues(getValues()) }));
  }

  return { draft, form, storeDraft };
}
