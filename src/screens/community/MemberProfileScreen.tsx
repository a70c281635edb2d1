import { useTranslation } from 'react-i18next';
import { classifyFailure } from '../../api/failures';
import { PostSkeleton } from '../../components/community/PostCard';
import { PostList } from '../../components/community/PostList';
import { ProfileHeader, ProfileSkeleton } from '../../components/community/ProfileHeader';
import { OfflineBanner } from '../../components/ui/Banner';
import { ErrorState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { Screen, ScrollScreen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { SkeletonList } from '../../components/ui/Skeleton';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useGetMemberQuery } from '../../generated/api';
import type { ScreenProps } from '../../navigation/types';

export function MemberProfileScreen({ route }: ScreenProps<'MemberProfile'>) {
  const { memberId } = route.params;
  const { t } = useTranslation();
  const { currentData: member, error, refetch } = useGetMemberQuery({ id: memberId });
  const header = <StackHeader title={t('community.profile.title')} />;

  if (!member || classifyFailure(error).status === 404) {
    return (
      <ScrollScreen header={header}>
        <OfflineBanner />
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonList count={1}>
            <Column>
              <ProfileSkeleton />
              <PostSkeleton />
            </Column>
          </SkeletonList>
        )}
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <PostList
        filter={{ authorId: memberId }}
        header={
          <>
            <OfflineBanner />
            <ProfileHeader member={member} />
            <SectionLabel label={t('community.profile.posts')} />
          </>
        }
        empty={
          <Text color="secondaryText" isCentered style={{ padding: 24 }}>
            {t('community.profile.noPosts')}
          </Text>
        }
      />
    </Screen>
  );
}
