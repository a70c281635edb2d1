import { useTranslation } from 'react-i18next';
import { ChildAvatar } from '../../components/children/ChildAvatar';
import { ShareRecordButton } from '../../components/community/ShareRecordButton';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { ExpandablePhoto } from '../../components/photos/Photo';
import { CompletionBanner } from '../../components/plan/CompletionBanner';
import { SubjectTag } from '../../components/subjects';
import { FailedChangeCard } from '../../components/sync/FailedChangeCard';
import { SyncStatusTag } from '../../components/sync/SyncStatusTag';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { useDialog } from '../../components/ui/Dialog';
import { StackHeader } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { ScrollScreen } from '../../components/ui/Screen';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { buildDeletion } from '../../domain/changes';
import { useAction } from '../../hooks/useAction';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectTables } from '../../store/entitySelectors';
import { selectPlanEntry } from '../../store/planSelectors';
import { selectFailedMutation } from '../../store/queueSelectors';

export function RecordDetailScreen({ navigation, route }: ScreenProps<'RecordDetail'>) {
  const { recordId } = route.params;
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const dialog = useDialog();
  const saveWithUndo = useSaveWithUndo();
  const record = useAppSelector((state) => selectTables(state).records.get(recordId));
  const child = useAppSelector(
    (state) => record && selectTables(state).children.get(record.childId),
  );
  const planEntry = useAppSelector((state) => selectPlanEntry(state, record?.planItemId));
  const failedMutation = useAppSelector((state) => selectFailedMutation(state, recordId));

  const [deleteRecord, isDeleting] = useAction(async (title: string) => {
    const message = t('records.delete.message', { title });
    const isConfirmed = await dialog.confirm({
      title: t('records.delete.title'),
      message: planEntry ? `${message} ${t('plan.link.reopens')}` : message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveWithUndo([buildDeletion('records', recordId)], t('records.deleted'));
    navigation.goBack();
  });

  if (!record) return isDeleting ? null : <NotFoundScreen title={t('records.detailTitle')} />;
  return (
    <ScrollScreen
      header={
        <StackHeader
          title={t('records.detailTitle')}
          actions={
            <IconButton
              icon="trash-outline"
              label={t('records.delete.action')}
              onPress={() => deleteRecord(record.title)}
            />
          }
        />
      }
      footer={
        <Button
          icon="create-outline"
          label={t('records.edit')}
          onPress={() => navigation.navigate('RecordEditor', { recordId })}
        />
      }
    >
      <Row justify="space-between" wraps>
        <SubjectTag subject={record.subject} />
        <SyncStatusTag entityId={recordId} />
      </Row>
      <Text role="heading" variant="title" selectable maxFontSizeMultiplier={1.6}>
        {record.title}
      </Text>
      <Row>
        {child && <ChildAvatar child={child} size={28} />}
        <Text variant="control" weight="regular" color="secondaryText">
          {[child?.name, format(record.date, 'fullDate')].filter(Boolean).join(' · ')}
        </Text>
      </Row>
      {record.photoPath && <ExpandablePhoto photoPath={record.photoPath} />}
      <Card>
        <Text variant="reading" selectable>
          {record.body}
        </Text>
      </Card>
      {planEntry && <CompletionBanner entry={planEntry} />}
      {failedMutation && <FailedChangeCard mutation={failedMutation} />}
      <ShareRecordButton record={record} />
    </ScrollScreen>
  );
}
