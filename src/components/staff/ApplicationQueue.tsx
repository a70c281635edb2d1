import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { STAFF_QUERY_OPTIONS, useApplicationQueueInfiniteQuery } from '../../api/staffEndpoints';
import {
  useApproveCoordinatorApplicationMutation,
  type CoordinatorApplication,
} from '../../generated/api';
import { useAction } from '../../hooks/useAction';
import { useElapsedTimeFormatter } from '../../hooks/useElapsedTimeFormatter';
import { useIsOnline } from '../../hooks/useStore';
import { getMemberName } from '../community/memberText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { useToast } from '../ui/Toast';
import { QueueList } from './QueueList';
import { Quote } from './Quote';

export function ApplicationQueue() {
  return (
    <QueueList
      query={useApplicationQueueInfiniteQuery(undefined, STAFF_QUERY_OPTIONS)}
      getKey={(application) => application.id}
      renderItem={(application) => (
        <ApplicationEntry key={application.id} application={application} />
      )}
    />
  );
}

function ApplicationEntry({ application }: { application: CoordinatorApplication }) {
  const { id, proposedName, applicant } = application;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const formatElapsedTime = useElapsedTimeFormatter();
  const [approveApplication] = useApproveCoordinatorApplicationMutation();
  const [approve, isApproving] = useAction(async () => {
    await approveApplication({ id }).unwrap();
    toast.showSuccess(t('staff.applications.approved', { name: proposedName }));
  });

  return (
    <Card testID="queue-entry">
      <Row justify="space-between" wraps>
        <Tag tone="primary" icon="location" label={application.region ?? ''} />
        <Text variant="metadata" color="secondaryText">
          {formatElapsedTime(application.createdAt)}
        </Text>
      </Row>
      <Text variant="cardTitle">{proposedName}</Text>
      <Text variant="control" weight="regular">
        {application.description}
      </Text>
      <Quote title={getMemberName(applicant, t)} text={application.experience} />
      <FieldRow>
        <Button
          isCompact
          variant="secondary"
          label={t('staff.applications.reject')}
          isDisabled={!isOnline}
          onPress={() =>
            navigation.navigate('ApplicationRejection', { applicationId: id, proposedName })
          }
        />
        <Button
          isCompact
          label={t('staff.applications.approve')}
          isDisabled={!isOnline}
          isLoading={isApproving}
          onPress={approve}
        />
      </FieldRow>
    </Card>
  );
}
