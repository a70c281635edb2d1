import { useTranslation } from 'react-i18next';
import { TicketThread } from '../../components/support/TicketThread';
import { PendingScreen } from '../../components/ui/PendingScreen';
import {
  useAddTicketMessageMutation,
  useCloseTicketMutation,
  useGetTicketQuery,
} from '../../generated/api';
import type { ScreenProps } from '../../navigation/types';

export function TicketScreen({ route }: ScreenProps<'Ticket'>) {
  const { t } = useTranslation();
  const id = route.params.ticketId;
  const query = useGetTicketQuery({ id }, { refetchOnMountOrArgChange: true });
  const [addMessage] = useAddTicketMessageMutation();
  const [closeTicket] = useCloseTicketMutation();
  if (!query.currentData) return <PendingScreen title={t('support.title')} query={query} />;
  return (
    <TicketThread
      ticket={query.currentData}
      viewer="user"
      onSend={(newTicketMessage) => addMessage({ id, newTicketMessage }).unwrap()}
      onCloseTicket={() => closeTicket({ id }).unwrap()}
    />
  );
}
