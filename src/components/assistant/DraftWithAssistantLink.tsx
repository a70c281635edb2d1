import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RecordFormValues, ValidRecordValues } from '../../domain/records/form';
import { useOpenAssistant } from '../../hooks/assistant/useOpenAssistant';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { setAssistantText, setEditorPrefill } from '../../store/assistantSlice';
import { TextLink } from '../ui/TextLink';
import { useToast } from '../ui/Toast';

type RecordForm = UseFormReturn<RecordFormValues, unknown, ValidRecordValues>;

const FILLED_FIELD_NAMES = ['title', 'subject', 'body', 'childIds', 'date'] as const;

function fillForm(form: RecordForm, values: RecordFormValues): void {
  const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
  for (const name of FILLED_FIELD_NAMES) form.setValue(name, values[name], options);
}

/** Opens the chat, and fills `form` with the draft that the member chooses there. */
export function DraftWithAssistantLink({ form }: { form: RecordForm }) {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const openAssistant = useOpenAssistant();
  const prefill = useAppSelector((state) => state.assistant.editorPrefill);
  const hasTypedText = useAppSelector((state) => state.assistant.texts.record.trim() !== '');

  useEffect(() => {
    if (!prefill) return;
    dispatch(setEditorPrefill(null));
    const previous = { ...form.getValues() };
    fillForm(form, {
      ...previous,
      ...prefill,
      // The member's own choice of child and date outranks a guess.
      childIds: previous.childIds.length > 0 ? previous.childIds : [...prefill.childIds],
      date: prefill.namesEarlierDay ? prefill.date : previous.date,
    });
    toast.showSuccess(t('assistant.draft.filled'), async () => fillForm(form, previous));
  }, [prefill, form, dispatch, toast, t]);

  function openChat() {
    if (!hasTypedText) dispatch(setAssistantText({ mode: 'record', text: form.getValues('body') }));
    openAssistant('record', { fillsEditor: true });
  }

  return <TextLink icon="sparkles" label={t('assistant.draftWithAssistant')} onPress={openChat} />;
}
