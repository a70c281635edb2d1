import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { RegionChoice } from '../../domain/regions';
import { useSearchRegionsQuery } from '../../generated/api';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { ErrorState } from '../ui/EmptyState';
import { SearchIllustration } from '../ui/Illustration';
import { ListRow, RowGroup } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { SkeletonList } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

export type FoundRegion = Required<RegionChoice>;

interface RegionSheetProps extends Omit<SheetProps, 'title'> {
  onSelect: (region: FoundRegion) => void;
}

export function RegionSheet({ isOpen, onSelect, onClose }: RegionSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());

  // Always as tall as it can be, so that the search field stays still while the results change.
  const minHeight = useWindowDimensions().height * 0.8;

  function selectRegion(region: FoundRegion) {
    onClose();
    onSelect(region);
  }

  return (
    <Sheet isOpen={isOpen} title={t('regions.label')} onClose={onClose}>
      <SearchField label={t('regions.search')} value={text} onChange={setText} autoFocus />
      <View style={{ minHeight }}>
        <RegionResults query={query} onSelect={selectRegion} />
      </View>
    </Sheet>
  );
}

function RegionResults({
  query,
  onSelect,
}: { query: string } & Pick<RegionSheetProps, 'onSelect'>) {
  const { t } = useTranslation();
  const { data, error, refetch } = useSearchRegionsQuery(query ? { query } : skipToken);

  if (query && error) return <ErrorState error={error} onRetry={refetch} />;
  if (query && !data) return <SkeletonList count={3} />;
  if (!query || !data?.items.length) {
    return (
      <Column align="center">
        <SearchIllustration />
        <Text color="secondaryText" isCentered>
          {query ? t('regions.noMatch', { query }) : t('regions.prompt')}
        </Text>
      </Column>
    );
  }
  return (
    <RowGroup>
      {data.items.map(({ id, name, state, geo }) => {
        const label = `${name}, ${state}`;
        return (
          <ListRow
            key={id}
            title={label}
            icon="location"
            hasChevron={false}
            onPress={() => onSelect({ id, label, geo })}
          />
        );
      })}
    </RowGroup>
  );
}
