import { useTranslation } from 'react-i18next';
import { useJoinRequestsInfiniteQuery } from '../../api/villaEndpoints';
import {
  useApproveJoinRequestMutation,
  useDeclineJoinRequestMutation,
  type JoinRequest,
} from '../../generated/api';
import { useAction } from '../../hooks/useAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useStore';
import { MemberRow } from '../community/MemberRow';
import { getMemberName } from '../community/memberText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { FieldRow } from '../ui/FieldRow';
import { PagedList } from '../ui/PagedList';
import { Text } from '../ui/Text';
import { useToast } from '../ui/Toast';
import { VillaIllustration } from './VillaIllustration';

export function JoinRequestList({ villaId }: { villaId: string }) {
  const { t } = useTranslation();
  const query = useJoinRequestsInfiniteQuery(villaId, { refetchOnMountOrArgChange: true });
  return (
    <PagedList
      query={query}
      getKey={(request) => request.id}
      renderItem={(request) => (
        <JoinRequestCard key={request.id} villaId={villaId} request={request} />
      )}
      empty={
        <EmptyState
          illustration={<VillaIllustration />}
          title={t('villas.requests.emptyTitle')}
          message={t('villas.requests.emptyMessage')}
        />
      }
    />
  );
}

function JoinRequestCard({ villaId, request }: { villaId: string; request: JoinRequest }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const runConfirmed = useConfirmedAction();
  const [approveRequest] = useApproveJoinRequestMutation();
  const [declineRequest, { isLoading: isDeclining }] = useDeclineJoinRequestMutation();
  const ids = { id: villaId, itemId: request.id };

  const [approve, isApproving] = useAction(async () => {
    await approveRequest(ids).unwrap();
    toast.showSuccess(t('villas.requests.approved'));
  });

  function confirmDeclining() {
    void runConfirmed({
      title: t('villas.requests.declineTitle', { name: getMemberName(request.member, t) }),
      message: t('villas.requests.declineMessage'),
      confirmLabel: t('villas.requests.declineConfirm'),
      successMessage: t('villas.requests.declined'),
      perform: () => declineRequest(ids).unwrap(),
    });
  }

  return (
    <Card>
      <MemberRow member={request.member} />
      <Text color={request.introduction ? 'text' : 'secondaryText'}>
        {request.introduction || t('villas.requests.noIntroduction')}
      </Text>
      <FieldRow>
        <Button
          isCompact
          variant="secondary"
          label={t('villas.requests.decline')}
          isDisabled={!isOnline}
          isLoading={isDeclining}
          onPress={confirmDeclining}
        />
        <Button
          isCompact
          label={t('villas.requests.approve')}
          isDisabled={!isOnline}
          isLoading={isApproving}
          onPress={approve}
        />
      </FieldRow>
    </Card>
  );
}
