import { useTranslation } from 'react-i18next';
import { useBlockedMemberPagesInfiniteQuery } from '../../api/communityEndpoints';
import { ActionRow } from '../../components/community/ActionRow';
import { describeMember, getMemberName } from '../../components/community/memberText';
import { ShieldIllustration } from '../../components/moderation/ShieldIllustration';
import { Avatar } from '../../components/ui/Avatar';
import { OfflineBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useToast } from '../../components/ui/Toast';
import { useUnblockMemberMutation, type MemberSummary } from '../../generated/api';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useStore';

export function BlockedMembersScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useBlockedMemberPagesInfiniteQuery();
  return (
    <Screen header={<StackHeader title={t('community.block.list')} />}>
      <PagedList
        query={query}
        getKey={({ id }) => id}
        header={!isOnline && <OfflineBanner />}
        renderItem={(member) => <BlockedMemberCard member={member} />}
        empty={
          <EmptyState
            illustration={<ShieldIllustration />}
            title={t('community.block.empty.title')}
            message={t('community.block.empty.message')}
          />
        }
      />
    </Screen>
  );
}

function BlockedMemberCard({ member }: { member: MemberSummary }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const name = getMemberName(member, t);
  const [sendUnblock] = useUnblockMemberMutation();
  const [unblock, isUnblocking] = useAction(async () => {
    await sendUnblock({ id: member.id }).unwrap();
    toast.showSuccess(t('community.block.unblocked', { name }));
  });
  return (
    <Card>
      <ActionRow
        minContentWidth={190}
        action={
          <Button
            isCompact
            variant="secondary"
            label={t('community.block.unblock')}
            isLoading={isUnblocking}
            isDisabled={!isOnline}
            onPress={unblock}
          />
        }
      >
        <ListRow
          title={name}
          subtitle={describeMember(member, t)}
          leading={<Avatar name={member.displayName} />}
        />
      </ActionRow>
    </Card>
  );
}
