import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../components/auth/ProfileFields';
import { ChildFields } from '../../components/children/ChildFields';
import { ChildrenIllustration } from '../../components/children/ChildrenIllustration';
import { RecordsIllustration } from '../../components/records/RecordsIllustration';
import { Button } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { ScrollScreen, Toolbar } from '../../components/ui/Screen';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useProfileForm } from '../../hooks/auth/useProfileForm';
import { useChildForm } from '../../hooks/children/useChildForm';
import { useAccount, useAppDispatch } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';
import { completeOnboarding } from '../../store/preferencesSlice';

const STEP_COUNT = 2;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAccount();
  const [step, setStep] = useState<'profile' | 'child'>('profile');

  function finishOnboarding() {
    dispatch(completeOnboarding(account.id));
  }

  const profileForm = useProfileForm();
  const [submitProfile, isSavingProfile] = useSubmit(profileForm.form, async (values) => {
    await profileForm.saveProfile(values);
    setStep('child');
  });
  const childForm = useChildForm(undefined);
  const [submitChild, isSavingChild] = useSubmit(childForm.form, async (fields) => {
    await childForm.saveChild(fields);
    finishOnboarding();
  });
  const stepNumber = step === 'profile' ? 1 : 2;
  const stepLabel = t('auth.onboarding.step', { stepNumber, stepCount: STEP_COUNT });

  return (
    <ScrollScreen
      header={
        <Toolbar>
          <Row gap={16}>
            <Column fills gap={6}>
              <Text variant="section" color="secondaryText">
                {stepLabel}
              </Text>
              <ProgressBar label={stepLabel} value={stepNumber} total={STEP_COUNT} />
            </Column>
            <Button variant="plain" label={t('auth.onboarding.skip')} onPress={finishOnboarding} />
          </Row>
        </Toolbar>
      }
      footer={
        <Button
          label={t(`auth.onboarding.${step}.submit`)}
          onPress={step === 'profile' ? submitProfile : submitChild}
          isLoading={isSavingProfile || isSavingChild}
        />
      }
    >
      <Column align="center" gap={6}>
        {step === 'profile' ? <RecordsIllustration /> : <ChildrenIllustration />}
        <Text role="heading" variant="title" isCentered>
          {t(`auth.onboarding.${step}.title`)}
        </Text>
        <Text color="secondaryText" isCentered>
          {t(`auth.onboarding.${step}.message`)}
        </Text>
      </Column>
      {step === 'profile' ? (
        <ProfileFields form={profileForm.form} />
      ) : (
        <ChildFields form={childForm.form} />
      )}
    </ScrollScreen>
  );
}
