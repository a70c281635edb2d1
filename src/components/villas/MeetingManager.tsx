import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelMeetingMutation, type Meeting, type VillaDetail } from '../../generated/api';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useStore';
import { ActionSheet } from '../ui/ActionSheet';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { Footer } from '../ui/Screen';
import { MeetingCard } from './MeetingCard';
import { VillaIllustration } from './VillaIllustration';

export function MeetingManager({
  villa,
  onRefresh,
}: {
  villa: VillaDetail;
  onRefresh: () => Promise<unknown>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastAddress = villa.meetings.at(-1)?.details?.address;
  return (
    <>
      <List
        items={villa.meetings}
        getKey={(meeting) => meeting.id}
        renderItem={(meeting) => (
          <MeetingCard
            meeting={meeting}
            action={<MeetingMenu key={meeting.id} villaId={villa.id} meeting={meeting} />}
          />
        )}
        empty={
          <EmptyState
            illustration={<VillaIllustration />}
            title={t('villas.meetings.emptyTitle')}
            message={t('villas.meetings.emptyMessage')}
          />
        }
        onRefresh={onRefresh}
        bottomPadding={0}
      />
      <Footer>
        <Button
          icon="add"
          label={t('villas.meetings.add')}
          onPress={() => navigation.navigate('MeetingEditor', { villaId: villa.id, lastAddress })}
        />
      </Footer>
    </>
  );
}

function MeetingMenu({ villaId, meeting }: { villaId: string; meeting: Meeting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const runConfirmed = useConfirmedAction();
  const [cancelMeeting] = useCancelMeetingMutation();
  const [isOpen, setIsOpen] = useState(false);
  const title = meeting.details?.title ?? '';

  function confirmCancellation() {
    void runConfirmed({
      title: t('villas.meetings.cancelTitle', { title }),
      message: t('villas.meetings.cancelMessage'),
      confirmLabel: t('villas.meetings.cancel'),
      successMessage: t('villas.meetings.cancelled'),
      perform: () => cancelMeeting({ id: villaId, itemId: meeting.id }).unwrap(),
    });
  }

  return (
    <>
      <IconButton
        isPlain
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={title}
        actions={[
          {
            label: t('villas.meetings.edit'),
            icon: 'create',
            onPress: () => navigation.navigate('MeetingEditor', { villaId, meeting }),
          },
          {
            label: t('villas.meetings.cancel'),
            icon: 'close-circle',
            isDestructive: true,
            isDisabled: !isOnline,
            onPress: confirmCancellation,
          },
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
