import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LessonSearchResults } from '../../components/library/LessonSearchResults';
import { LibraryBrowser } from '../../components/library/LibraryBrowser';
import { TabHeader } from '../../components/TabHeader';
import { OfflineBanner } from '../../components/ui/Banner';
import { Screen, Toolbar } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { cleanLine } from '../../domain/text';
import { useCatalog } from '../../hooks/library/useCatalog';
import { useForeground } from '../../hooks/useForeground';

export function LibraryScreen() {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const [query, setQuery] = useState('');
  const isSearching = cleanLine(query) !== '';
  useForeground(() => void catalog.refetch());

  return (
    <Screen header={<TabHeader title={t('tabs.Library')} />}>
      <Toolbar>
        <OfflineBanner message={t(isSearching ? 'library.offlineSearch' : 'library.offline')} />
        {catalog.modules?.length !== 0 && (
          <SearchField label={t('library.search')} value={query} onChange={setQuery} />
        )}
      </Toolbar>
      {isSearching ? (
        <LessonSearchResults
          query={query}
          modules={catalog.modules ?? []}
          onClear={() => setQuery('')}
        />
      ) : (
        <LibraryBrowser catalog={catalog} />
      )}
    </Screen>
  );
}
