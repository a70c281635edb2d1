import { useDialog } from '../components/ui/Dialog';
import { useToast } from '../components/ui/Toast';
import { useAction } from './useAction';

interface ConfirmedAction {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  perform: () => Promise<unknown>;
}

/** Returns the function that asks before a destructive action, performs it and reports the result. */
export function useConfirmedAction() {
  const dialog = useDialog();
  const toast = useToast();
  const [run] = useAction(async ({ perform, successMessage, ...content }: ConfirmedAction) => {
    if (!(await dialog.confirm({ ...content, isDestructive: true }))) return;
    await perform();
    toast.showSuccess(successMessage);
  });
  return run;
}
