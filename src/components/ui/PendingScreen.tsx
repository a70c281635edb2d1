import type { ReactNode } from 'react';
import { OfflineBanner } from './Banner';
import { ErrorState } from './EmptyState';
import { StackHeader } from './Header';
import { ScrollScreen } from './Screen';
import { SkeletonList } from './Skeleton';

interface PendingScreenProps {
  title: string;
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
}

/** A stack screen whose query has no data yet: skeletons, or the failure with Try again. */
export function PendingScreen({ title, query, skeleton = <SkeletonList /> }: PendingScreenProps) {
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      <OfflineBanner />
      {query.error && !query.isFetching ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        skeleton
      )}
    </ScrollScreen>
  );
}
