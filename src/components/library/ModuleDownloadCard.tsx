import { useTranslation } from 'react-i18next';
import type { LibraryModule } from '../../domain/library/catalog';
import { useModuleDownload } from '../../hooks/library/useModuleDownload';
import { useIsOnline } from '../../hooks/useStore';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow, RowGroup } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function ModuleDownloadCard({ module }: { module: LibraryModule }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { storedCount, isComplete, isDownloading, download, remove } = useModuleDownload(module);

  if (isDownloading) {
    const total = module.lessons.length;
    const label = t('library.download.progress', { storedCount, total });
    return (
      <Card>
        <Text weight="medium">{label}</Text>
        <ProgressBar label={label} value={storedCount} total={total} />
      </Card>
    );
  }
  return (
    <RowGroup>
      {isComplete ? (
        <ListRow
          icon="checkmark-circle"
          tone="success"
          title={t('library.availableOffline')}
          subtitle={t('library.download.complete')}
          trailing={
            <IconButton
              isPlain
              icon="trash-outline"
              label={t('library.download.remove')}
              onPress={remove}
            />
          }
        />
      ) : (
        <ListRow
          icon="download-outline"
          title={t('library.download.action')}
          subtitle={t('library.download.hint')}
          hasChevron={false}
          disabled={!isOnline}
          onPress={download}
        />
      )}
    </RowGroup>
  );
}
