import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ErrorState } from '../../components/ui/EmptyState';
import { LargeHeader } from '../../components/ui/Header';
import { ScrollScreen } from '../../components/ui/Screen';
import { SkeletonList } from '../../components/ui/Skeleton';
import { useGetAccountQuery } from '../../generated/api';
import { useSignOut } from '../../hooks/auth/useSignOut';

/** Shown after sign-in until the server has said which screen comes next. */
export function AccountLoadingScreen() {
  const { t } = useTranslation();
  const { error, isFetching, refetch } = useGetAccountQuery();
  const [signOut] = useSignOut();
  return (
    <ScrollScreen header={<LargeHeader title={t('common.appName')} />}>
      {error && !isFetching ? (
        <>
          <ErrorState error={error} onRetry={refetch} />
          <Button variant="plain" label={t('auth.signOut.action')} onPress={signOut} />
        </>
      ) : (
        <SkeletonList count={6} />
      )}
    </ScrollScreen>
  );
}
