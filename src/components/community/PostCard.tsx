import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { removeListedPosts } from '../../api/postCache';
import { sizes, spacing } from '../../config/layout';
import { useDeletePostMutation, type Post } from '../../generated/api';
import { useLikeToggle } from '../../hooks/community/useLikeToggle';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useElapsedTimeFormatter } from '../../hooks/useElapsedTimeFormatter';
import { useAppDispatch, useIsOnline } from '../../hooks/useStore';
import { ExpandablePhoto } from '../photos/Photo';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ContentMenu } from './ContentMenu';
import { MemberByline } from './MemberByline';

const MAX_LISTED_LINE_COUNT = 8;

interface PostCardProps {
  post: Post;
  /** Shown in place of the author's region. */
  groupName?: string;
  /** On its own screen, where the text is complete and opens nothing. */
  isExpanded?: boolean;
}

export const PostCard = memo(function PostCard({ post, groupName, isExpanded }: PostCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const formatElapsedTime = useElapsedTimeFormatter();
  const toggleLike = useLikeToggle(post);
  const dispatch = useAppDispatch();
  const [sendDeletion] = useDeletePostMutation();
  const { id, author, likeCount, commentCount, isLiked } = post;
  const isQuestion = post.groupId !== null;
  const openPost = isExpanded ? undefined : () => navigation.navigate('Post', { postId: id });

  async function deletePost() {
    await sendDeletion({ id }).unwrap();
    dispatch(removeListedPosts((listedPost) => listedPost.id === id));
  }

  const text = (
    <Text
      selectable={isExpanded}
      variant={isQuestion ? 'cardTitle' : 'body'}
      weight={isQuestion ? 'medium' : undefined}
      numberOfLines={isExpanded ? undefined : MAX_LISTED_LINE_COUNT}
    >
      {post.text}
    </Text>
  );

  return (
    <Card testID="post" style={styles.card}>
      <Row>
        <MemberByline
          member={author}
          detail={groupName ?? author.region}
          time={formatElapsedTime(post.createdAt)}
        />
        <ContentMenu
          // A recycled row must not keep another post's open sheet.
          key={id}
          targetType="post"
          targetId={id}
          author={author}
          deleteTarget={deletePost}
          onRemoved={isExpanded ? closeScreen : undefined}
        />
      </Row>
      {post.isHidden && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title={t('community.post.hidden')}
          message={t('community.post.hiddenMessage')}
        />
      )}
      {openPost ? <Touchable onPress={openPost}>{text}</Touchable> : text}
      {post.photoPath && <ExpandablePhoto photoPath={post.photoPath} />}
      <Row gap={spacing.gap} wraps style={styles.counts}>
        <Touchable
          aria-label={t(isLiked ? 'community.post.unlike' : 'community.post.like', { likeCount })}
          disabled={!isOnline}
          onPress={toggleLike}
        >
          <Count icon={isLiked ? 'heart' : 'heart-outline'} count={likeCount} isActive={isLiked} />
        </Touchable>
        {openPost ? (
          <Touchable
            aria-label={t(`community.post.${isQuestion ? 'answers' : 'comments'}`, {
              commentCount,
            })}
            onPress={openPost}
          >
            <Count icon="chatbubble-outline" count={commentCount} />
          </Touchable>
        ) : (
          <Count icon="chatbubble-outline" count={commentCount} />
        )}
        {post.helpfulCommentId && !isExpanded && (
          <Row justify="flex-end" style={styles.answered}>
            <Tag tone="success" icon="checkmark-circle" label={t('community.post.answered')} />
          </Row>
        )}
      </Row>
    </Card>
  );
});

function Count({ icon, count, isActive }: { icon: IconName; count: number; isActive?: boolean }) {
  const color = isActive ? 'primary' : 'secondaryText';
  return (
    <Row gap={6} style={styles.count}>
      <Icon name={icon} size={21} color={color} />
      <Text variant="metadata" weight="medium" color={color}>
        {count}
      </Text>
    </Row>
  );
}

export function PostSkeleton() {
  return (
    <Card>
      <Row gap={10}>
        <Skeleton width={40} height={40} radius={20} />
        <Column fills gap={spacing.smallGap}>
          <Skeleton width="45%" height={14} />
          <Skeleton width="30%" />
        </Column>
      </Row>
      <Skeleton />
      <Skeleton />
      <Skeleton width="70%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.gap, paddingBottom: 2 },
  counts: { marginTop: -spacing.smallGap, rowGap: 0 },
  answered: { flexGrow: 1, paddingVertical: spacing.smallGap },
  count: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
});
