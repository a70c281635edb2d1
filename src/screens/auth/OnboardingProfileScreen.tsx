import { useTranslation } from 'react-i18next';
import { OnboardingLayout } from '../../components/auth/OnboardingLayout';
import { ProfileFields } from '../../components/auth/ProfileFields';
import { ChildrenIllustration } from '../../components/children/ChildrenIllustration';
import { OfflineBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useProfileForm } from '../../hooks/auth/useProfileForm';
import { useIsOnline } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/types';

export function OnboardingProfileScreen({ navigation }: ScreenProps<'OnboardingProfile'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, saveProfile } = useProfileForm();
  const [submit, isSubmitting] = useSubmit(form, async (values) => {
    await saveProfile(values);
    navigation.navigate('OnboardingChild');
  });

  return (
    <OnboardingLayout
      step="profile"
      illustration={<ChildrenIllustration />}
      footer={
        <Button
          label={t('auth.onboarding.profile.submit')}
          onPress={submit}
          isLoading={isSubmitting}
          isDisabled={!isOnline}
        />
      }
    >
      <OfflineBanner message={t('auth.offline')} />
      <ProfileFields form={form} />
    </OnboardingLayout>
  );
}
