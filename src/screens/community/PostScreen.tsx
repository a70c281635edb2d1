import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommentPagesInfiniteQuery } from '../../api/communityEndpoints';
import { CommentCard } from '../../components/community/CommentCard';
import { CommentComposer } from '../../components/community/CommentComposer';
import { PostCard, PostSkeleton } from '../../components/community/PostCard';
import { OfflineBanner } from '../../components/ui/Banner';
import { ComposerScreen } from '../../components/ui/Composer';
import { ErrorState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { PagedList } from '../../components/ui/PagedList';
import { ScrollScreen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { SkeletonList } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import type { PostComment } from '../../generated/api';
import { useGroup } from '../../hooks/community/useGroups';
import { usePost } from '../../hooks/community/usePost';
import { useAccount } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';

/** A feed post with its comments, or a group's question with its answers. */
export function PostScreen({ route }: ScreenProps<'Post'>) {
  const { postId } = route.params;
  const { t } = useTranslation();
  const accountId = useAccount().id;
  const { post, error, refetch } = usePost(postId);
  const comments = useCommentPagesInfiniteQuery(postId, { refetchOnMountOrArgChange: true });
  const group = useGroup(post?.groupId);
  const header = <StackHeader title={group?.name ?? t('community.post.title')} />;

  const listRef = useRef<FlashListRef<PostComment>>(null);
  const [sentCommentId, setSentCommentId] = useState<string | null>(null);
  const isSentCommentListed = comments.currentData?.pages.some(({ items }) =>
    items.some(({ id }) => id === sentCommentId),
  );
  useEffect(() => {
    if (isSentCommentListed) listRef.current?.scrollToEnd();
  }, [isSentCommentListed, sentCommentId]);

  const refetchThread = () => Promise.all([refetch(), comments.refetch()]);

  if (!post) {
    return (
      <ScrollScreen header={header}>
        <OfflineBanner />
        {error ? (
          <ErrorState error={error} onRetry={refetchThread} />
        ) : (
          <SkeletonList count={2}>
            <PostSkeleton />
          </SkeletonList>
        )}
      </ScrollScreen>
    );
  }

  const kind = post.groupId ? 'answer' : 'comment';
  const isAsker = kind === 'answer' && post.author.id === accountId;
  return (
    <ComposerScreen
      header={header}
      composer={<CommentComposer post={post} onSent={setSentCommentId} />}
    >
      <PagedList
        ref={listRef}
        query={{ ...comments, refetch: refetchThread }}
        getKey={({ id }) => id}
        bottomPadding={0}
        skeleton={<PostSkeleton />}
        header={
          <>
            <OfflineBanner />
            <PostCard isExpanded post={post} />
            {post.commentCount > 0 && (
              <SectionLabel
                label={t(`community.thread.${kind}.count`, { count: post.commentCount })}
              />
            )}
          </>
        }
        renderItem={(comment) => <CommentCard comment={comment} isAsker={isAsker} />}
        empty={
          <Text color="secondaryText" isCentered style={{ padding: 24 }}>
            {t(`community.thread.${kind}.empty`)}
          </Text>
        }
      />
    </ComposerScreen>
  );
}
