import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';
import { OfflineBanner } from './Banner';
import { Button } from './Button';
import { StackHeader } from './Header';
import { ScrollScreen } from './Screen';
import { useToast } from './Toast';

interface ServerFormScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  onSubmit: (values: Output) => Promise<unknown>;
  /** As a function, receives what the submit button calls, for Return on the last field. */
  children: ReactNode | ((submit: () => void) => ReactNode);
}

/** An editor that saves to the server: it guards typed text, and closes with a toast on success. */
export function ServerFormScreen<Input extends FieldValues, Output>(
  props: ServerFormScreenProps<Input, Output>,
) {
  const { title, form, submitLabel, successMessage, isDestructive, onSubmit, children } = props;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const toast = useToast();
  const isOnline = useIsOnline();
  const allowLeaving = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const [submit, isSubmitting] = useSubmit(form, async (values) => {
    await onSubmit(values);
    toast.showSuccess(successMessage);
    allowLeaving();
    closeScreen();
  });

  return (
    <ScrollScreen
      header={<StackHeader isClosable title={title} />}
      footer={
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={submitLabel}
          onPress={submit}
          isLoading={isSubmitting}
          isDisabled={!isOnline}
        />
      }
    >
      <OfflineBanner message={t('auth.offline')} />
      {typeof children === 'function' ? children(submit) : children}
    </ScrollScreen>
  );
}
