import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DraftWithAssistantLink } from '../../components/assistant/DraftWithAssistantLink';
import { PhotoField } from '../../components/photos/PhotoField';
import { CompletionDateChips } from '../../components/plan/CompletionDateChips';
import { PlanLinkField } from '../../components/plan/PlanLinkField';
import { RecordChildField } from '../../components/records/RecordChildField';
import { SubjectField } from '../../components/records/SubjectField';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { DateField } from '../../components/ui/DateField';
import { FieldRow } from '../../components/ui/FieldRow';
import { StackHeader } from '../../components/ui/Header';
import { ScrollScreen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useToast } from '../../components/ui/Toast';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../../config/limits';
import { useRecordDraft } from '../../hooks/records/useRecordDraft';
import { useSaveRecord } from '../../hooks/records/useSaveRecord';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useRuntime';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/types';

export function RecordEditorScreen({ navigation, route }: ScreenProps<'RecordEditor'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { flushSlice } = useRuntime();
  const saveRecord = useSaveRecord();
  const { draft, form, storeDraft } = useRecordDraft(route.params);
  const { control } = form;
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const isRestored = route.params.restoresDraft === true;
  const allowLeaving = useDiscardGuard(form.formState.isDirty || isRestored);

  const [submit, isSubmitting] = useSubmit(form, async (values) => {
    const count = await saveRecord(draft, values);
    toast.showSuccess(t('records.saved', { count }));
    allowLeaving();
    navigation.goBack();
  });

  async function persistDraft() {
    storeDraft();
    await flushSlice('drafts');
  }

  return (
    <ScrollScreen
      header={<StackHeader isClosable title={t(draft.original ? 'records.edit' : 'records.new')} />}
      footer={
        <Button
          label={t('records.form.save')}
          onPress={submit}
          isLoading={isSubmitting}
          isDisabled={isPickingPhoto}
        />
      }
    >
      {isRestored && <Banner tone="primary" icon="refresh" message={t('records.form.restored')} />}
      <PlanLinkField form={form} />
      <RecordChildField control={control} original={draft.original} />
      <FieldRow>
        <DateField control={control} name="date" label={t('records.form.date')} />
        <SubjectField control={control} name="subject" />
      </FieldRow>
      <CompletionDateChips form={form} />
      <TextField
        control={control}
        name="title"
        label={t('records.form.title')}
        placeholder={t('records.form.titlePlaceholder')}
        lengthLimit={MAX_TITLE_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <TextField
        control={control}
        name="body"
        label={t('records.form.body')}
        labelAccessory={<DraftWithAssistantLink form={form} />}
        placeholder={t('records.form.bodyPlaceholder')}
        lengthLimit={MAX_BODY_LENGTH}
        multiline
      />
      <Controller
        control={control}
        name="photoPath"
        render={({ field }) => (
          <PhotoField
            photoPath={field.value}
            onChange={field.onChange}
            onBeforePick={persistDraft}
            onPickingChange={setIsPickingPhoto}
          />
        )}
      />
    </ScrollScreen>
  );
}
