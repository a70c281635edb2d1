import type { ReactNode } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { ErrorState } from '../ui/EmptyState';
import { SkeletonList } from '../ui/Skeleton';

/** Shown until the first pull arrives: skeletons, or why it failed. */
export function FirstPullState({ skeleton }: { skeleton?: ReactNode }) {
  const { sync } = useRuntime();
  const { isOnline, syncErrorCode } = useAppSelector((state) => state.connection);
  const code = isOnline ? syncErrorCode : 'network';
  if (code) return <ErrorState error={{ code }} onRetry={sync.synchronize} />;
  return <SkeletonList count={6}>{skeleton}</SkeletonList>;
}
