import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/ui/Dialog';
import { buildChildDeletion } from '../../domain/children';
import type { Child } from '../../generated/api';
import { selectRecords } from '../../store/entitySelectors';
import { useAction } from '../useAction';
import { useSaveWithUndo } from '../useSaveWithUndo';
import { useAppSelector } from '../useStore';

/** Asks what happens to the child's records, then deletes the child. */
export function useDeleteChild(onDeleted: () => void) {
  const { t } = useTranslation();
  const dialog = useDialog();
  const saveWithUndo = useSaveWithUndo();
  const records = useAppSelector(selectRecords);

  return useAction(async ({ id, name }: Child) => {
    const recordIds = records.filter((record) => record.childId === id).map((record) => record.id);
    const count = recordIds.length;
    const deletedRecordIds = await dialog.choose(
      {
        title: t('children.delete.title', { name }),
        message:
          count > 0
            ? t('children.delete.recordsMessage', { name, count })
            : t('children.delete.message', { name }),
        isDestructive: true,
      },
      count > 0
        ? [
            { value: [], label: t('children.delete.keepRecords'), variant: 'secondary' },
            { value: recordIds, label: t('children.delete.deleteRecords'), variant: 'danger' },
          ]
        : [{ value: [], label: t('common.delete'), variant: 'danger' }],
    );
    if (deletedRecordIds === null) return;
    await saveWithUndo(buildChildDeletion(id, deletedRecordIds), t('children.deleted', { name }));
    onDeleted();
  });
}
