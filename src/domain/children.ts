import { z } from 'zod';
import {
  MAX_INTEREST_COUNT,
  MAX_INTEREST_LENGTH,
  MAX_LEARNING_STYLE_LENGTH,
  MAX_NAME_LENGTH,
} from '../config/limits';
import { buildDeletion, type Change } from './changes';
import { getToday } from './dates';
import { STAGES } from './entities';
import { cleanLine, foldText } from './text';
import { buildLineSchema, buildOptionalTextSchema, buildRequiredSchema } from './validation';

/** Splits on commas, semicolons and line ends, keeping the first spelling of each interest. */
export function parseInterests(text: string): string[] {
  const interestsByKey = new Map<string, string>();
  for (const interest of text.split(/[,;\n]/).map(cleanLine)) {
    const key = foldText(interest);
    if (key && !interestsByKey.has(key)) interestsByKey.set(key, interest);
  }
  return [...interestsByKey.values()];
}

export const childFormSchema = z.object({
  name: buildLineSchema(MAX_NAME_LENGTH),
  birthDate: buildRequiredSchema(
    z.string().refine((date) => date <= getToday(), 'date_in_future'),
    'birth_date_required',
  ),
  stage: buildRequiredSchema(z.enum(STAGES), 'stage_required'),
  learningStyle: buildOptionalTextSchema(MAX_LEARNING_STYLE_LENGTH),
  interests: z
    .string()
    .transform(parseInterests)
    .refine((interests) => interests.length <= MAX_INTEREST_COUNT, 'too_many_interests')
    .refine(
      (interests) => interests.every((interest) => interest.length <= MAX_INTEREST_LENGTH),
      'interest_too_long',
    ),
});

/** The server never cascades to records, so the ones to delete are named here, first. */
export function buildChildDeletion(childId: string, recordIds: string[]): Change[] {
  return [
    ...recordIds.map((recordId) => buildDeletion('records', recordId)),
    buildDeletion('children', childId),
  ];
}
