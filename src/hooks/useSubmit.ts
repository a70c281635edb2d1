import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { classifyFailure } from '../api/failures';
import { useAction } from './useAction';

/** Validates, then calls `onValid`. The server's field errors go under their fields. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onValid: (values: Output) => Promise<unknown>,
): [submit: () => Promise<void>, isSubmitting: boolean] {
  return useAction(async () => {
    try {
      await form.handleSubmit(onValid)();
    } catch (error) {
      const fieldErrors = Object.entries(classifyFailure(error).fieldErrors).filter(
        ([name]) => name in form.getValues(),
      );
      if (fieldErrors.length === 0) throw error;
      for (const [name, code] of fieldErrors) form.setError(name as Path<Input>, { message: code });
    }
  });
}
