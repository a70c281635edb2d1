import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccountMutation } from '../../generated/api';
import { resolveLanguage } from '../../i18n';
import { useAccount, useAppSelector, useIsOnline } from '../useStore';

/** Tells the server what was decided on the phone, perhaps offline: language and onboarding. */
export function useAccountUpload(): void {
  const account = useAccount();
  const isOnline = useIsOnline();
  const language = resolveLanguage(useTranslation().i18n.language);
  const isOnboarded = useAppSelector((state) =>
    state.preferences.onboardedAccountIds.includes(account.id),
  );
  const [updateAccount] = useUpdateAccountMutation();

  useEffect(() => {
    if (isOnline && account.language !== language) {
      void updateAccount({ accountUpdate: { language } });
    }
  }, [account.language, isOnline, language, updateAccount]);

  useEffect(() => {
    if (isOnline && isOnboarded && !account.hasCompletedOnboarding) {
      void updateAccount({ accountUpdate: { hasCompletedOnboarding: true } });
    }
  }, [account.hasCompletedOnboarding, isOnboarded, isOnline, updateAccount]);
}
