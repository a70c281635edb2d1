import { useTranslation } from 'react-i18next';
import { useJoinRequestsInfiniteQuery } from '../../api/villaEndpoints';
import {
  useApproveJoinRequestMutation,
  useDeclineJoinRequestMutation,
  type JoinRequest,
} from '../../generated/api';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useStore';
import { MemberRow } from '../community/MemberRow';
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
  const [approveRequest, approval] = useApproveJoinRequestMutation();
  const [declineRequest, refusal] = useDeclineJoinRequestMutation();
  const [decide] = useAction(async (decision: 'approved' | 'declined') => {
    const sendDecision = decision === 'approved' ? approveRequest : declineRequest;
    await sendDecision({ id: villaId, itemId: request.id }).unwrap();
    toast.showSuccess(t(`villas.requests.${decision}`));
  });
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
          isLoading={refusal.isLoading}
          onPress={() => decide('declined')}
        />
        <Button
          isCompact
          label={t('villas.requests.approve')}
          isDisabled={!isOnline}
          isLoading={approval.isLoading}
          onPress={() => decide('approved')}
        />
      </FieldRow>
    </Card>
  );
}
