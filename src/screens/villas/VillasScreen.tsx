import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/ui/Banner';
import { StackHeader } from '../../components/ui/Header';
import { Screen, ScrollScreen } from '../../components/ui/Screen';
import { LocationNotice } from '../../components/villas/LocationNotice';
import { VillaSkeleton } from '../../components/villas/MapCard';
import { NearbyVillas } from '../../components/villas/NearbyVillas';
import { RegionPrompt } from '../../components/villas/RegionPrompt';
import { useAccount } from '../../hooks/useStore';
import { useDevicePosition } from '../../hooks/villas/useDevicePosition';

export function VillasScreen() {
  const { t } = useTranslation();
  const { status, position, changePermission } = useDevicePosition();
  const regionCenter = useAccount().geo;
  const center = position ?? regionCenter;
  const header = <StackHeader title={t('villas.title')} />;

  if (status === 'locating' || !center) {
    return (
      <ScrollScreen header={header}>
        <OfflineBanner />
        {status === 'locating' ? (
          <VillaSkeleton />
        ) : (
          <RegionPrompt onUseLocation={status === 'undetermined' ? changePermission : undefined} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <NearbyVillas
        center={center}
        isDevicePosition={position !== null}
        notice={
          status !== 'located' && (
            <LocationNotice status={status} onChangePermission={changePermission} />
          )
        }
      />
    </Screen>
  );
}
