import { useTranslation } from 'react-i18next';
import { ChildFields } from '../../components/children/ChildFields';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { Button } from '../../components/ui/Button';
import { StackHeader } from '../../components/ui/Header';
import { ScrollScreen } from '../../components/ui/Screen';
import { useToast } from '../../components/ui/Toast';
import { useChildForm } from '../../hooks/children/useChildForm';
import { useDeleteChild } from '../../hooks/children/useDeleteChild';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppSelector } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/types';
import { selectActiveChildren } from '../../store/entitySelectors';

export function ChildEditorScreen({ navigation, route }: ScreenProps<'ChildEditor'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { childId } = route.params;
  const child = useAppSelector(selectActiveChildren).find(({ id }) => id === childId);
  const { form, saveChild } = useChildForm(child);
  const isMissing = childId !== undefined && !child;
  const allowLeaving = useDiscardGuard(form.formState.isDirty && !isMissing);

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  const [deleteChild, isDeleting] = useDeleteChild(closeEditor);
  const [submit, isSubmitting] = useSubmit(form, async (fields) => {
    await saveChild(fields);
    toast.showSuccess(t('children.saved'));
    closeEditor();
  });

  const title = t(childId ? 'children.edit' : 'children.add');
  if (isMissing && !isDeleting) return <NotFoundScreen title={title} />;

  return (
    <ScrollScreen
      header={<StackHeader isClosable title={title} />}
      footer={<Button label={t('children.save')} onPress={submit} isLoading={isSubmitting} />}
    >
      <ChildFields form={form} />
      {child && (
        <Button
          variant="secondaryDanger"
          icon="trash-outline"
          label={t('children.delete.action')}
          onPress={() => deleteChild(child)}
        />
      )}
    </ScrollScreen>
  );
}
