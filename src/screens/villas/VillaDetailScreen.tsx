import { useTranslation } from 'react-i18next';
import { MemberRow } from '../../components/community/MemberRow';
import { Banner, OfflineBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { RowGroup } from '../../components/ui/ListRow';
import { PendingScreen } from '../../components/ui/PendingScreen';
import { ScrollScreen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { MapCard, VillaSkeleton } from '../../components/villas/MapCard';
import { MeetingCard } from '../../components/villas/MeetingCard';
import { MembershipAction } from '../../components/villas/MembershipAction';
import { RelationTag } from '../../components/villas/RelationTag';
import { VillaIllustration } from '../../components/villas/VillaIllustration';
import { useGetVillaQuery, useRemoveVillaMemberMutation } from '../../generated/api';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAccount, useIsOnline } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';

export function VillaDetailScreen({ navigation, route }: ScreenProps<'VillaDetail'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const runConfirmed = useConfirmedAction();
  const [removeMember] = useRemoveVillaMemberMutation();
  const query = useGetVillaQuery({ id: route.params.villaId }, { refetchOnMountOrArgChange: true });
  const villa = query.currentData;
  if (!villa) {
    return (
      <PendingScreen title={t('villas.detailTitle')} query={query} skeleton={<VillaSkeleton />} />
    );
  }

  const { id, name, relation, members } = villa;
  const header = <StackHeader title={t('villas.detailTitle')} />;

  function confirmLeaving() {
    void runConfirmed({
      title: t('villas.leave.title', { name }),
      message: t('villas.leave.message'),
      confirmLabel: t('villas.leave.confirm'),
      successMessage: t('villas.leave.done', { name }),
      perform: () => removeMember({ id, itemId: account.id }).unwrap(),
    });
  }

  if (villa.status === 'closed') {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          illustration={<VillaIllustration />}
          title={t('villas.closed.title', { name })}
          message={t('villas.closed.message')}
        >
          <Button label={t('villas.closed.action')} onPress={() => navigation.popTo('Villas')} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={relation !== 'member' && <MembershipAction villa={villa} />}
    >
      <OfflineBanner />
      <MapCard
        caption={t('villas.meetingArea')}
        center={villa.geo}
        viewRadiusKm={villa.areaRadiusKm * 1.6}
        areas={[villa]}
      />
      <Column gap={4}>
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Text variant="metadata" color="secondaryText">
          {villa.region} · {t('villas.familyCount', { count: villa.memberCount })}
        </Text>
      </Column>
      <RelationTag relation={relation} />
      <Text>{villa.description}</Text>

      <SectionLabel label={t('villas.meetings.title')} />
      {villa.meetings.map((meeting) => (
        <MeetingCard key={meeting.id} meeting={meeting} />
      ))}
      {villa.meetings.length === 0 && (
        <Text color="secondaryText">{t('villas.meetings.none')}</Text>
      )}
      {!members && <Banner tone="other" icon="lock-closed" message={t('villas.membersOnly')} />}

      <SectionLabel label={t(members ? 'villas.families' : 'auth.roles.coordinator')} />
      <RowGroup>
        {(members ?? [villa.coordinator]).map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </RowGroup>
      {relation === 'member' && (
        <Button
          variant="secondaryDanger"
          label={t('villas.leave.action')}
          isDisabled={!isOnline}
          onPress={confirmLeaving}
        />
      )}
    </ScrollScreen>
  );
}
