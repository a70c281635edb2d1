import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useElapsedTimeFormatter } from '../../hooks/useElapsedTimeFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { translateErrorCode } from '../../i18n';
import { selectFailedMutations, selectUnsentChangeCount } from '../../store/queueSelectors';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

export function SyncStatusRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatElapsedTime = useElapsedTimeFormatter();
  const { isOnline, syncErrorCode, lastSyncedAt } = useAppSelector((state) => state.connection);
  const unsentCount = useAppSelector(selectUnsentChangeCount);
  const failedCount = useAppSelector((state) => selectFailedMutations(state).length);
  const [synchronize, isSyncing] = useAction(useRuntime().sync.synchronize);

  function describeStatus(): string {
    if (isSyncing) return t('settings.sync.running');
    if (unsentCount > 0) return t('settings.sync.unsent', { count: unsentCount });
    if (!isOnline) return t('common.offline');
    if (syncErrorCode) return translateErrorCode(syncErrorCode);
    if (!lastSyncedAt) return t('settings.sync.running');
    return t('settings.sync.complete', { time: formatElapsedTime(lastSyncedAt) });
  }

  const isUpToDate = isOnline && unsentCount === 0 && syncErrorCode === null;

  if (failedCount > 0) {
    return (
      <ListRow
        icon="alert-circle"
        tone="danger"
        title={t('settings.sync.title')}
        subtitle={t('sync.needsAttention', { count: failedCount })}
        onPress={() => navigation.navigate('FailedChanges')}
      />
    );
  }
  return (
    <ListRow
      icon={isUpToDate ? 'cloud-done' : 'cloud-upload'}
      tone={isUpToDate ? 'success' : 'warning'}
      title={t('settings.sync.title')}
      subtitle={describeStatus()}
      trailing={
        <IconButton
          isPlain
          icon="sync"
          color="primary"
          label={t('settings.sync.now')}
          isDisabled={!isOnline || isSyncing}
          onPress={synchronize}
        />
      }
    />
  );
}
