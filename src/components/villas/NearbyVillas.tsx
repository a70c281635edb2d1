import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearbyVillasInfiniteQuery } from '../../api/villaEndpoints';
import { SEARCH_RADII_KM } from '../../domain/villas/forms';
import { useGetOwnVillasQuery, type GeoPoint, type Villa } from '../../generated/api';
import { useAccount } from '../../hooks/useStore';
import { OfflineBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { Toolbar } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { Column } from '../ui/Stack';
import { ApplicationCard } from './ApplicationCard';
import { MapCard } from './MapCard';
import { VillaCard } from './VillaCard';
import { VillaIllustration } from './VillaIllustration';

const MIN_VIEW_RADIUS_KM = 12;

interface NearbyVillasProps {
  center: GeoPoint;
  /** Whether `center` is the device's position, rather than the centre of the member's region. */
  isDevicePosition: boolean;
  notice: ReactNode;
}

export function NearbyVillas({ center, isDevicePosition, notice }: NearbyVillasProps) {
  const { t } = useTranslation();
  const { region, regionId } = useAccount();
  const listRef = useRef<FlashListRef<Villa>>(null);
  const [radius, setRadius] = useState<number>(SEARCH_RADII_KM[0]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const refetchOptions = { refetchOnMountOrArgChange: true };
  const query = useNearbyVillasInfiniteQuery(
    { radius, regionId, ...(isDevicePosition && center) },
    refetchOptions,
  );
  const own = useGetOwnVillasQuery(undefined, refetchOptions).data;
  const { currentData } = query;
  const villas = useMemo(
    () => currentData?.pages.flatMap((page) => page.items) ?? [],
    [currentData],
  );
  const distantOwnVillas =
    own?.items.filter(({ id }) => !villas.some((villa) => villa.id === id)) ?? [];
  const widerRadius = SEARCH_RADII_KM.find((km) => km > radius);

  function selectVilla(villaId: string) {
    setSelectedId(villaId);
    const index = villas.findIndex(({ id }) => id === villaId);
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }

  return (
    <>
      <Toolbar>
        <OfflineBanner />
        <MapCard
          caption={isDevicePosition ? t('villas.nearYou') : t('villas.centreOf', { region })}
          center={center}
          viewRadiusKm={Math.max(MIN_VIEW_RADIUS_KM, 1.15 * (villas.at(-1)?.distanceKm ?? radius))}
          areas={villas}
          selectedId={selectedId}
          onSelect={selectVilla}
        />
        <ChipRow>
          {SEARCH_RADII_KM.map((km) => (
            <Chip
              key={km}
              role="radio"
              label={t('villas.distance', { km })}
              isSelected={km === radius}
              onPress={() => setRadius(km)}
            />
          ))}
        </ChipRow>
      </Toolbar>
      <PagedList
        ref={listRef}
        query={query}
        getKey={(villa) => villa.id}
        renderItem={(villa) => <VillaCard villa={villa} isSelected={villa.id === selectedId} />}
        header={
          (notice || distantOwnVillas.length > 0) && (
            <>
              {notice}
              {(currentData || query.isError) && distantOwnVillas.length > 0 && (
                <Column>
                  <SectionLabel label={t('villas.own')} />
                  {distantOwnVillas.map((villa) => (
                    <VillaCard key={villa.id} villa={villa} />
                  ))}
                  <SectionLabel label={t('villas.nearby')} />
                </Column>
              )}
            </>
          )
        }
        empty={
          <EmptyState
            illustration={<VillaIllustration />}
            title={t('villas.empty.title', { km: radius })}
            message={t('villas.empty.message')}
          >
            {widerRadius && (
              <Button
                label={t('villas.empty.widen', { km: widerRadius })}
                onPress={() => setRadius(widerRadius)}
              />
            )}
          </EmptyState>
        }
        footer={<ApplicationCard application={own?.application} />}
      />
    </>
  );
}
