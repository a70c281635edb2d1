import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GroupField } from '../../components/community/GroupField';
import { PhotoField } from '../../components/photos/PhotoField';
import { Banner, OfflineBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/Field';
import { StackHeader } from '../../components/ui/Header';
import { ScrollScreen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useToast } from '../../components/ui/Toast';
import { buildPostSchema, MAX_POST_LENGTH } from '../../domain/community/posts';
import { usePublishPost } from '../../hooks/community/usePublishPost';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useRuntime';
import { useIsOnline } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';
import { useTextDraft } from '../../hooks/useTextDraft';
import type { ScreenProps } from '../../navigation/types';

export function PostEditorScreen({ navigation, route }: ScreenProps<'PostEditor'>) {
  const { kind, photoPath = null, groupId = null } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { flushSlice } = useRuntime();
  const publishPost = usePublishPost();
  const [storedText, storeText] = useTextDraft(`editor:${kind}`);
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const isQuestion = kind === 'question';
  const form = useForm({
    resolver: zodResolver(buildPostSchema(isQuestion)),
    defaultValues: { text: route.params.text ?? storedText, photoPath, groupId },
  });
  const { control } = form;
  const allowLeaving = useDiscardGuard(form.formState.isDirty || storedText !== '');
  const hasPhoto = useWatch({ control, name: 'photoPath' }) !== null;

  // The stored text is only for an app that Android kills while the camera is open.
  useEffect(() => () => storeText(''), [storeText]);
  async function persistText() {
    storeText(form.getValues('text'));
    await flushSlice('messages');
  }

  const [submit, isSubmitting] = useSubmit(form, async (values) => {
    const post = await publishPost(values);
    toast.showSuccess(t(`community.editor.${kind}.done`));
    if (!navigation.isFocused()) return;
    allowLeaving();
    if (isQuestion) navigation.replace('Post', { postId: post.id });
    else navigation.goBack();
  });

  return (
    <ScrollScreen
      header={<StackHeader isClosable title={t(`community.editor.${kind}.title`)} />}
      footer={
        <Button
          label={t(`community.editor.${kind}.action`)}
          onPress={submit}
          isLoading={isSubmitting}
          isDisabled={!isOnline || isPickingPhoto}
        />
      }
    >
      <OfflineBanner message={t('community.editor.offline')} />
      {kind === 'record' && (
        <Banner tone="primary" icon="eye-outline" message={t('community.editor.reviewRecord')} />
      )}
      {isQuestion && <GroupField control={control} />}
      <TextField
        control={control}
        name="text"
        label={t(isQuestion ? 'community.editor.questionLabel' : 'community.editor.postLabel')}
        placeholder={t(
          isQuestion ? 'community.editor.questionPlaceholder' : 'community.editor.postPlaceholder',
        )}
        hint={t('community.editor.audience')}
        lengthLimit={MAX_POST_LENGTH}
        autoFocus={route.params.text === undefined}
        multiline
        style={{ minHeight: 168 }}
      />
      <Controller
        control={control}
        name="photoPath"
        render={({ field, fieldState }) => (
          <>
            <PhotoField
              photoPath={field.value}
              onChange={field.onChange}
              onBeforePick={persistText}
              onPickingChange={setIsPickingPhoto}
            />
            <FieldError code={fieldState.error?.message} />
          </>
        )}
      />
      {hasPhoto && (
        <Banner
          tone="other"
          icon="shield-checkmark-outline"
          message={t('community.editor.photoSafety')}
        />
      )}
    </ScrollScreen>
  );
}
