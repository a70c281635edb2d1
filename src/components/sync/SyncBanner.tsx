import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useIsOnline } from '../../hooks/useStore';
import { selectFailedMutations, selectUnsentChangeCount } from '../../store/queueSelectors';
import { Banner, OfflineBanner } from '../ui/Banner';
import { Toolbar } from '../ui/Screen';
import { TextLink } from '../ui/TextLink';

/** For screens that work offline: what has not reached the server, and why. Has the gutter. */
export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasSyncError = useAppSelector((state) => state.connection.syncErrorCode !== null);
  const failedCount = useAppSelector((state) => selectFailedMutations(state).length);
  const pendingCount = useAppSelector(selectUnsentChangeCount) - failedCount;
  const isRetrying = isOnline && hasSyncError && pendingCount > 0;
  if (isOnline && !isRetrying && failedCount === 0) return null;

  return (
    <Toolbar>
      <OfflineBanner
        message={
          pendingCount > 0 ? t('sync.offlinePending', { count: pendingCount }) : t('sync.offline')
        }
      />
      {isRetrying && (
        <Banner tone="warning" icon="sync" message={t('sync.retrying', { count: pendingCount })} />
      )}
      {failedCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={t('sync.needsAttention', { count: failedCount })}
          action={
            <TextLink
              color="danger"
              label={t('sync.review')}
              onPress={() => navigation.navigate('FailedChanges')}
            />
          }
        />
      )}
    </Toolbar>
  );
}
