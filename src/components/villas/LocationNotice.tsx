import { useTranslation } from 'react-i18next';
import type { PositionStatus } from '../../hooks/villas/useDevicePosition';
import { Banner } from '../ui/Banner';
import { TextLink } from '../ui/TextLink';

interface LocationNoticeProps {
  status: Exclude<PositionStatus, 'locating' | 'located'>;
  onChangePermission: () => void;
}

/** Explains the use of location before the system asks, or why the region is used instead. */
export function LocationNotice({ status, onChangePermission }: LocationNoticeProps) {
  const { t } = useTranslation();
  return (
    <Banner
      tone={status === 'undetermined' ? 'primary' : 'other'}
      icon="navigate"
      message={t(`villas.location.${status}`)}
      action={
        status !== 'unavailable' && (
          <TextLink
            label={t(
              status === 'denied' ? 'villas.location.openSettings' : 'villas.location.allow',
            )}
            onPress={onChangePermission}
          />
        )
      }
    />
  );
}
