import type { AssistantDraft, AssistantReply, AssistantRequest } from '../../../src/generated/api';
import type { FakeApi } from './api';

const DAILY_REQUEST_LIMIT = 50;

export const CANNED_DRAFT: AssistantDraft = {
  title: 'Measuring the beans',
  subject: 'science',
  body: 'We measured the beans and drew each stage.',
};

/** Answers every Record request with `CANNED_DRAFT`, and every question with no lesson. */
export function addCannedAssistant(api: FakeApi): void {
  let replies: AssistantReply[] = [];

  api.on('POST /assistant', ({ body }) => {
    const { id, mode, text } = body as AssistantRequest;
    const reply: AssistantReply = {
      messageId: `reply-${id}`,
      requestId: String(id),
      mode,
      requestText: text,
      text: mode === 'record' ? 'Here is a draft.' : 'I found no lesson about this.',
      draft: mode === 'record' ? CANNED_DRAFT : null,
      citations: [],
      createdAt: new Date().toISOString(),
      remainingRequestCount: DAILY_REQUEST_LIMIT - replies.length - 1,
    };
    replies = [reply, ...replies];
    return reply;
  });
  api.on('GET /assistant/history', ({ params }) => ({
    items: replies.filter(({ mode }) => mode === params.mode),
    nextCursor: null,
    remainingRequestCount: DAILY_REQUEST_LIMIT - replies.length,
  }));
}
