import { useTranslation } from 'react-i18next';
import { useOwnTicketsInfiniteQuery } from '../../api/supportEndpoints';
import { SupportIllustration } from '../../components/support/SupportIllustration';
import { TicketCard } from '../../components/support/TicketCard';
import { OfflineBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { PagedList } from '../../components/ui/PagedList';
import { Footer, Screen } from '../../components/ui/Screen';
import { useIsOnline } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';

export function SupportScreen({ navigation }: ScreenProps<'Support'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useOwnTicketsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen header={<StackHeader title={t('support.title')} />}>
      <PagedList
        query={query}
        getKey={(ticket) => ticket.id}
        renderItem={(ticket) => (
          <TicketCard
            ticket={ticket}
            onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
          />
        )}
        bottomPadding={0}
        header={!isOnline && <OfflineBanner />}
        empty={
          <EmptyState
            illustration={<SupportIllustration />}
            title={t('support.empty.title')}
            message={t('support.empty.message')}
          />
        }
      />
      <Footer>
        <Button
          icon="create-outline"
          label={t('support.new')}
          onPress={() => navigation.navigate('NewTicket')}
        />
      </Footer>
    </Screen>
  );
}
