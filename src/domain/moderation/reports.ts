import { z } from 'zod';
import type { ReportTargetType } from '../../generated/api';
import { buildOptionalTextSchema, buildRequiredSchema } from '../validation';

export const MAX_REPORT_DETAILS_LENGTH = 500;

const MEMBER_REASONS = ['child_safety', 'harassment', 'inappropriate', 'spam', 'other'] as const;
const ASSISTANT_REASONS = ['incorrect', 'inappropriate', 'child_safety', 'other'] as const;

const reasonSchema = z.enum([...MEMBER_REASONS, ...ASSISTANT_REASONS]);

export type ReportReason = z.infer<typeof reasonSchema>;

export function listReportReasons(targetType: ReportTargetType): readonly ReportReason[] {
  return targetType === 'assistant_message' ? ASSISTANT_REASONS : MEMBER_REASONS;
}

/** Its output is the API's `reason`: the code, then any details after a colon. */
export const reportSchema = z
  .object({
    reason: buildRequiredSchema(reasonSchema, 'report_reason_required'),
    details: buildOptionalTextSchema(MAX_REPORT_DETAILS_LENGTH),
  })
  .transform(({ reason, details }) => (details ? `${reason}: ${details}` : reason));

/** Splits each `reason` of `reportSchema` again, and counts the codes, most frequent first. */
export function summarizeReasons(reasons: string[]) {
  const countsByCode = new Map<string, number>();
  const details = [];
  for (const reason of reasons) {
    const [code = '', ...rest] = reason.split(': ');
    countsByCode.set(code, (countsByCode.get(code) ?? 0) + 1);
    if (rest.length > 0) details.push(rest.join(': '));
  }
  return { counts: [...countsByCode].sort((first, second) => second[1] - first[1]), details };
}
