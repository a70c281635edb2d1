import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { classifyFailureCause, findEntityName } from '../../domain/queue/failedChanges';
import { findDependentMutations, type QueuedMutation } from '../../domain/queue/mutations';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { selectTables } from '../../store/entitySelectors';
import type { FailedMutation } from '../../store/queueSelectors';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useDialog } from '../ui/Dialog';
import { FieldRow } from '../ui/FieldRow';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

const MAX_LISTED_DEPENDANT_COUNT = 5;

export function FailedChangeCard({ mutation }: { mutation: FailedMutation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const { sync, store } = useRuntime();
  const tables = useAppSelector(selectTables);
  const { collection, entityId, kind } = mutation;
  const cause = classifyFailureCause(mutation, mutation.state.code);
  const record = collection === 'records' ? tables.records.get(entityId) : undefined;

  function getName(entry: QueuedMutation): string {
    return findEntityName(entry, tables) ?? t(`sync.collections.${entry.collection}`);
  }

  /** An edit replaces the failed change. Where no edit can help, it is sent again as it is. */
  const [fixChange] = useAction(async () => {
    const needsEdit = record !== undefined || (cause === 'invalid' && kind !== 'delete');
    switch (needsEdit && collection) {
      case 'records':
        return navigation.navigate('RecordEditor', { recordId: entityId });
      case 'children':
        return navigation.navigate('ChildEditor', { childId: entityId });
      case 'units':
        return navigation.navigate('UnitEditor', { unitId: entityId });
      case 'lessons':
        return navigation.navigate('RenameLesson', { lessonId: entityId });
      case 'planItems':
        return navigation.navigate('PlanItemEditor', { itemId: entityId });
      default:
        return sync.saveChanges([{ collection, entityId, kind, fields: {} }]);
    }
  });

  const [discardChange] = useAction(async () => {
    const dependants = findDependentMutations(store.getState().queue.mutations, [mutation]).filter(
      (dependant) => dependant.entityId !== entityId,
    );
    const names = [...new Set(dependants.map(getName))].slice(0, MAX_LISTED_DEPENDANT_COUNT);
    const count = dependants.length;
    const isConfirmed = await dialog.confirm({
      title: t('sync.discard.title', { name: getName(mutation) }),
      message:
        count > 0
          ? t('sync.discard.dependantsMessage', { count, names: names.join(', ') })
          : t('sync.discard.message'),
      confirmLabel: t('sync.discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) await sync.discardChanges(entityId);
  });

  return (
    <Card>
      <Tag tone="danger" icon="alert-circle" label={t(`sync.collections.${collection}`)} />
      <Text variant="cardTitle">{getName(mutation)}</Text>
      {record && (
        <Text variant="control" weight="regular" numberOfLines={4}>
          {record.body}
        </Text>
      )}
      <Text variant="metadata" color="secondaryText">
        {t(`sync.causes.${cause}`)}
      </Text>
      <FieldRow>
        {(record || cause !== 'deleted') && (
          <Button isCompact label={t(`sync.fixes.${cause}`)} onPress={fixChange} />
        )}
        <Button
          isCompact
          variant="secondary"
          label={t('sync.discard.action')}
          onPress={discardChange}
        />
      </FieldRow>
    </Card>
  );
}
