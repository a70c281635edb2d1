import { useTranslation } from 'react-i18next';
import { OnboardingLayout } from '../../components/auth/OnboardingLayout';
import { ChildFields } from '../../components/children/ChildFields';
import { Button } from '../../components/ui/Button';
import { useFinishOnboarding } from '../../hooks/auth/useFinishOnboarding';
import { useChildForm } from '../../hooks/children/useChildForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/types';

/** It has no illustration, so that the line of consent fits above the button. */
export function OnboardingChildScreen({ navigation }: ScreenProps<'OnboardingChild'>) {
  const { t } = useTranslation();
  const finishOnboarding = useFinishOnboarding();
  const { form, saveChild } = useChildForm(undefined);
  useDiscardGuard(form.formState.isDirty);
  const [submit, isSubmitting] = useSubmit(form, async (fields) => {
    await saveChild(fields);
    finishOnboarding();
  });

  return (
    <OnboardingLayout
      step="child"
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('auth.onboarding.child.submit')}
          onPress={submit}
          isLoading={isSubmitting}
        />
      }
    >
      <ChildFields form={form} />
    </OnboardingLayout>
  );
}
