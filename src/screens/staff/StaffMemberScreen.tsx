import { useTranslation } from 'react-i18next';
import { classifyFailure } from '../../api/failures';
import { STAFF_QUERY_OPTIONS } from '../../api/staffEndpoints';
import { describeMember } from '../../components/community/memberText';
import { IdentityCard } from '../../components/settings/IdentityCard';
import { Banner, OfflineBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { StackHeader } from '../../components/ui/Header';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { PendingScreen } from '../../components/ui/PendingScreen';
import { ScrollScreen } from '../../components/ui/Screen';
import { useToast } from '../../components/ui/Toast';
import {
  useGetMemberEntitlementsQuery,
  useGetStaffMemberQuery,
  useReinstateMemberMutation,
} from '../../generated/api';
import { useSuspension } from '../../hooks/staff/useSuspension';
import { useAction } from '../../hooks/useAction';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsOnline } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';

export function StaffMemberScreen({ navigation, route }: ScreenProps<'StaffMember'>) {
  const id = route.params.memberId;
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const toast = useToast();
  const isOnline = useIsOnline();
  const query = useGetStaffMemberQuery({ id }, STAFF_QUERY_OPTIONS);
  const lessonCount = useGetMemberEntitlementsQuery({ id }, STAFF_QUERY_OPTIONS).currentData
    ?.libraryItemIds.length;
  const suspendMember = useSuspension();
  const [reinstateMember] = useReinstateMemberMutation();
  const [reinstate, isReinstating] = useAction(async () => {
    await reinstateMember({ id }).unwrap();
    toast.showSuccess(t('staff.suspension.reinstated'));
  });

  const member = query.currentData;
  if (!member || classifyFailure(query.error).status === 404) {
    return <PendingScreen title={t('auth.roles.member')} query={query} />;
  }
  const planParts = [
    t(`auth.planStatuses.${member.planStatus}`),
    member.planEndsAt && format(member.planEndsAt, 'shortDate'),
  ];

  return (
    <ScrollScreen header={<StackHeader title={t('auth.roles.member')} />}>
      <OfflineBanner />
      <IdentityCard
        displayName={member.displayName}
        fallbackName={t('community.unnamedMember')}
        details={[member.email, describeMember(member, t)].filter(Boolean).join('\n')}
      />
      {member.isSuspended && (
        <Banner tone="danger" icon="ban" message={t('staff.suspension.banner')} />
      )}
      <RowGroup>
        <ListRow
          icon="ribbon"
          tone="history"
          title={t('staff.plan.title')}
          subtitle={planParts.filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('MemberPlan', { member })}
        />
        <ListRow
          icon="library"
          tone="science"
          title={t('staff.library.title')}
          subtitle={
            lessonCount === undefined
              ? undefined
              : t('staff.library.lessonCount', { count: lessonCount })
          }
          onPress={() => navigation.navigate('MemberLibrary', { memberId: id })}
        />
        <ListRow
          icon="calendar"
          tone="other"
          title={t('staff.members.joined')}
          subtitle={format(member.createdAt, 'longDate')}
        />
      </RowGroup>
      {member.isSuspended && (
        <Button
          variant="secondary"
          label={t('staff.suspension.reinstate')}
          isDisabled={!isOnline}
          isLoading={isReinstating}
          onPress={reinstate}
        />
      )}
      {!member.isSuspended && member.role !== 'staff' && (
        <Button
          variant="secondaryDanger"
          label={t('staff.suspension.action')}
          isDisabled={!isOnline}
          onPress={() => suspendMember(member)}
        />
      )}
    </ScrollScreen>
  );
}
