import { useTranslation } from 'react-i18next';
import { STAFF_QUERY_OPTIONS, useReportQueueInfiniteQuery } from '../../api/staffEndpoints';
import { summarizeReasons, type ReportReason } from '../../domain/moderation/reports';
import {
  useRemoveReportedTargetMutation,
  useRestoreReportedTargetMutation,
  type ReportedTarget,
} from '../../generated/api';
import { useSuspension } from '../../hooks/staff/useSuspension';
import { useAction } from '../../hooks/useAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useElapsedTimeFormatter } from '../../hooks/useElapsedTimeFormatter';
import { useIsOnline } from '../../hooks/useStore';
import { ExpandablePhoto } from '../photos/Photo';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { useToast } from '../ui/Toast';
import { QueueList } from './QueueList';
import { Quote } from './Quote';

export function ReportQueue() {
  return (
    <QueueList
      query={useReportQueueInfiniteQuery(undefined, STAFF_QUERY_OPTIONS)}
      getKey={(target) => target.targetId}
      renderItem={(target) => <ReportEntry key={target.targetId} target={target} />}
    />
  );
}

function ReportEntry({ target }: { target: ReportedTarget }) {
  const { targetType, targetId: id, author, isHidden, reasons } = target;
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const formatElapsedTime = useElapsedTimeFormatter();
  const runConfirmed = useConfirmedAction();
  const suspendMember = useSuspension();
  const [restoreTarget] = useRestoreReportedTargetMutation();
  const [removeTarget] = useRemoveReportedTargetMutation();
  const [restore, isRestoring] = useAction(async () => {
    await restoreTarget({ targetType, id }).unwrap();
    toast.showSuccess(t('staff.reports.restored'));
  });

  function confirmRemoval() {
    void runConfirmed({
      title: t('staff.reports.removeTitle'),
      message: t('staff.reports.removeMessage'),
      confirmLabel: t('staff.reports.removeConfirm'),
      successMessage: t('staff.reports.removed'),
      perform: () => removeTarget({ targetType, id }).unwrap(),
    });
  }

  return (
    <Card testID="queue-entry">
      <Row justify="space-between" wraps>
        <Tag
          tone={isHidden ? 'danger' : 'warning'}
          icon={isHidden ? 'eye-off' : 'flag'}
          label={t(isHidden ? 'staff.reports.hiddenCount' : 'staff.reports.count', {
            count: reasons.length,
          })}
        />
        <Text variant="metadata" color="secondaryText">
          {t(`staff.reports.types.${targetType}`)} · {formatElapsedTime(target.firstReportedAt)}
        </Text>
      </Row>
      <Quote
        title={author ? author.displayName || author.email : t('common.appName')}
        text={target.text}
      >
        {target.photoPath && <ExpandablePhoto photoPath={target.photoPath} />}
      </Quote>
      <ReasonSummary reasons={reasons} />
      <FieldRow>
        <Button
          isCompact
          variant="secondary"
          label={t(isHidden ? 'staff.reports.restore' : 'staff.reports.keep')}
          isDisabled={!isOnline}
          isLoading={isRestoring}
          onPress={restore}
        />
        <Button
          isCompact
          variant="danger"
          label={t(`staff.reports.remove.${targetType}`)}
          isDisabled={!isOnline}
          onPress={confirmRemoval}
        />
      </FieldRow>
      {author && author.role !== 'staff' && (
        <Button
          isCompact
          variant="plain"
          label={t(
            author.isSuspended ? 'staff.reports.authorSuspended' : 'staff.reports.suspendAuthor',
          )}
          isDisabled={!isOnline || author.isSuspended}
          onPress={() => suspendMember(author)}
        />
      )}
    </Card>
  );
}

function ReasonSummary({ reasons }: { reasons: string[] }) {
  const { t } = useTranslation();
  const { counts, details } = summarizeReasons(reasons);
  const labels = counts.map(
    ([code, count]) =>
      `${t(`community.report.reasons.${code as ReportReason}`, code)}\u00a0(${count})`,
  );
  const lines = [
    t('staff.reports.reasons', { reasons: labels.join(', ') }),
    ...details.map((detail) => `“${detail}”`),
  ];
  return (
    <Text variant="metadata" color="secondaryText">
      {lines.join('\n')}
    </Text>
  );
}
