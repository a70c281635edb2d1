import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/ui/Dialog';
import { selectUnsentChangeCount } from '../../store/queueSelectors';
import { useAction } from '../useAction';
import { useRuntimeManager } from '../useRuntime';
import { useAppSelector } from '../useStore';

/** Signs out, after a warning if changes are unsent. */
export function useSignOut() {
  const { t } = useTranslation();
  const dialog = useDialog();
  const runtimeManager = useRuntimeManager();
  const count = useAppSelector(selectUnsentChangeCount);

  return useAction(async () => {
    const isConfirmed =
      count === 0 ||
      (await dialog.confirm({
        title: t('auth.signOut.unsentTitle', { count }),
        message: t('auth.signOut.unsentMessage'),
        confirmLabel: t('auth.signOut.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) await runtimeManager.signOut();
  });
}
