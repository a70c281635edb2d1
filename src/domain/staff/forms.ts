import { z } from 'zod';
import { buildTextSchema } from '../validation';
import { MAX_NOTE_LENGTH } from '../villas/forms';

export const PLAN_STATUSES = ['active', 'expired', 'none'] as const;

export const planSchema = z.object({
  planStatus: z.enum(PLAN_STATUSES),
  planEndsAt: z.string().nullable(),
});

export const rejectionSchema = z.object({ reason: buildTextSchema(MAX_NOTE_LENGTH) });
