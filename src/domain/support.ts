import { z } from 'zod';
import { buildRequiredSchema, buildTextSchema } from './validation';

export const MAX_TICKET_MESSAGE_LENGTH = 2000;
export const TICKET_TOPICS = ['account', 'plan', 'materials', 'app_problem', 'other'] as const;
export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;

export const ticketSchema = z.object({
  topic: buildRequiredSchema(z.enum(TICKET_TOPICS), 'topic_required'),
  text: buildTextSchema(MAX_TICKET_MESSAGE_LENGTH),
});
