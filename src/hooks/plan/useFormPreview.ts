import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { CodedError } from '../../domain/failures';

/**
 * What saving the form would do now. `result` is null while a field is invalid, and when
 * `computeResult` refuses the values, which sets `errorCode`.
 */
export function useFormPreview<Input extends FieldValues, Output, Result>(
  control: Control<Input, unknown, Output>,
  schema: z.ZodType<Output>,
  computeResult: (values: Output) => Result,
): { result: Result | null; errorCode?: string } {
  const parsed = schema.safeParse(useWatch({ control }));
  if (!parsed.success) return { result: null };
  try {
    return { result: computeResult(parsed.data) };
  } catch (error) {
    if (!(error instanceof CodedError)) throw error;
    return { result: null, errorCode: error.code };
  }
}
