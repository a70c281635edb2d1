import type { ReactNode } from 'react';
import type { Catalog } from '../../hooks/library/useCatalog';
import { ErrorState, NotFoundState } from '../ui/EmptyState';
import { SkeletonList } from '../ui/Skeleton';

interface CatalogPlaceholderProps {
  catalog: Catalog;
  skeleton?: ReactNode;
  empty?: ReactNode;
}

/** Stands in for something that the catalog does not hold: loading, failed or absent. */
export function CatalogPlaceholder(props: CatalogPlaceholderProps) {
  const { catalog, skeleton = <SkeletonList />, empty = <NotFoundState /> } = props;
  if (catalog.isFetching) return skeleton;
  if (catalog.error) return <ErrorState error={catalog.error} onRetry={catalog.refetch} />;
  return catalog.modules ? empty : skeleton;
}
