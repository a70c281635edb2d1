import type { ReactNode } from 'react';
import { usePostPagesInfiniteQuery, type PostFilter } from '../../api/communityEndpoints';
import { useGroups } from '../../hooks/community/useGroups';
import { useForeground } from '../../hooks/useForeground';
import { PagedList } from '../ui/PagedList';
import { PostCard, PostSkeleton } from './PostCard';

interface PostListProps {
  filter: PostFilter;
  header?: ReactNode;
  empty: ReactNode;
  bottomPadding?: number;
}

export function PostList({ filter, ...listProps }: PostListProps) {
  const query = usePostPagesInfiniteQuery(filter);
  const { groups } = useGroups();
  // A reader who has scrolled past the first page keeps their position.
  useForeground(() => query.currentData?.pages.length === 1 && query.refetch());

  function findGroupName(groupId: string | null): string | undefined {
    return filter.groupId ? undefined : groups?.find(({ id }) => id === groupId)?.name;
  }

  return (
    <PagedList
      {...listProps}
      query={query}
      getKey={({ id }) => id}
      getItemType={({ photoPath }) => (photoPath ? 'photo' : 'text')}
      renderItem={(post) => <PostCard post={post} groupName={findGroupName(post.groupId)} />}
      skeleton={<PostSkeleton />}
    />
  );
}
