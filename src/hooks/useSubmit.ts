import {
  get,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import { classifyFailure } from '../api/failures';
import { useToast } from '../components/ui/Toast';
import { useAction } from './useAction';

/** Validates, then calls `onValid`. The server's field errors go under their fields. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onValid: (values: Output) => Promise<unknown>,
): [submit: () => Promise<void>, isSubmitting: boolean] {
  const toast = useToast();

  /** An invalid text field takes the focus and scrolls into view. Any other may be off screen. */
  function reportUnfocusedError(errors: FieldErrors<Input>) {
    if (Object.keys(errors).some((name) => get(errors, `${name}.ref.focus`))) return;
    Keyboard.dismiss();
    toast.showError({ code: 'fields_marked' });
  }

  return useAction(async () => {
    try {
      await form.handleSubmit(onValid, reportUnfocusedError)();
    } catch (error) {
      const fieldErrors = Object.entries(classifyFailure(error).fieldErrors).filter(
        ([name]) => name in form.getValues(),
      );
      if (fieldErrors.length === 0) throw error;
      for (const [name, code] of fieldErrors) {
        form.setError(name as Path<Input>, { message: code }, { shouldFocus: true });
      }
    }
  });
}
