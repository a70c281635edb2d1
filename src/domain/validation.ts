/** Shared field schemas. Each message is an error code, which the field translates. */
import { z } from 'zod';
import { cleanLine, cleanText } from './text';

export function buildLineSchema(maxLength: number) {
  return z.string().overwrite(cleanLine).min(1, 'required').max(maxLength, 'too_long');
}

export function buildOptionalTextSchema(maxLength: number) {
  return z.string().overwrite(cleanText).max(maxLength, 'too_long');
}

export function buildTextSchema(maxLength: number) {
  return buildOptionalTextSchema(maxLength).min(1, 'required');
}

/** For a control that holds null until the user chooses. */
export function buildRequiredSchema<Value>(schema: z.ZodType<Value, Value>, errorCode: string) {
  return schema.nullable().transform((value, context) => {
    if (value !== null) return value;
    context.addIssue(errorCode);
    return z.NEVER;
  });
}
