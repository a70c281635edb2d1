import { useTranslation } from 'react-i18next';
import { STAFF_QUERY_OPTIONS } from '../../api/staffEndpoints';
import { getMemberName } from '../../components/community/memberText';
import { TicketThread } from '../../components/support/TicketThread';
import { Avatar } from '../../components/ui/Avatar';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { PendingScreen } from '../../components/ui/PendingScreen';
import {
  useCloseMemberTicketMutation,
  useGetMemberTicketQuery,
  useReplyToMemberTicketMutation,
} from '../../generated/api';
import type { ScreenProps } from '../../navigation/types';

export function MemberTicketScreen({ navigation, route }: ScreenProps<'MemberTicket'>) {
  const { t } = useTranslation();
  const id = route.params.ticketId;
  const query = useGetMemberTicketQuery({ id }, STAFF_QUERY_OPTIONS);
  const [sendReply] = useReplyToMemberTicketMutation();
  const [closeTicket] = useCloseMemberTicketMutation();
  const ticket = query.currentData;
  if (!ticket) return <PendingScreen title={t('support.title')} query={query} />;

  const { member, appVersion, unsentChangeCount } = ticket;
  const lastMessageId = ticket.messages.at(-1)?.id;
  return (
    <TicketThread
      ticket={ticket}
      viewer="staff"
      summary={
        <RowGroup>
          <ListRow
            leading={<Avatar name={member.displayName} />}
            title={getMemberName(member, t)}
            subtitle={t('staff.ticketContext', { version: appVersion, count: unsentChangeCount })}
            onPress={() => navigation.navigate('StaffMember', { memberId: member.id })}
          />
        </RowGroup>
      }
      onSend={(message) =>
        sendReply({ id, staffTicketReply: { ...message, lastMessageId } }).unwrap()
      }
      onCloseTicket={() => closeTicket({ id }).unwrap()}
    />
  );
}
