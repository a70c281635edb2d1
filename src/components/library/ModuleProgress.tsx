import { useTranslation } from 'react-i18next';
import type { LibraryModule } from '../../domain/library/catalog';
import { useAppSelector } from '../../hooks/useStore';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function ModuleProgress(props: { module: LibraryModule; isOnBrand?: boolean }) {
  const { module, isOnBrand } = props;
  const { t } = useTranslation();
  const readItemIds = useAppSelector((state) => state.library.readItemIds);
  const readCount = module.lessons.filter(({ id }) => readItemIds[id]).length;
  const label = t('library.readProgress', { readCount, count: module.lessons.length });
  return (
    <>
      <ProgressBar
        label={label}
        value={readCount}
        total={module.lessons.length}
        tone={isOnBrand ? 'onBrand' : module.subject}
      />
      <Text aria-hidden variant="metadata" color={isOnBrand ? 'onBrandSecondary' : 'secondaryText'}>
        {label}
      </Text>
    </>
  );
}
