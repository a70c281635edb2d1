import { FIXED_USERS } from '../fakes/memory/users';

export const POST_ID = '00000000-0000-4000-8000-0000000000a1';
export const CONVERSATION_ID = '00000000-0000-4000-8000-0000000000c1';

export const MARINA = {
  id: '00000000-0000-4000-8000-0000000000b1',
  displayName: 'Marina Costa',
  region: 'Londrina, PR',
  role: 'member',
};

export const ANA = { ...MARINA, id: FIXED_USERS.active.id, displayName: 'Ana Souza' };

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

export function buildPost(overrides = {}) {
  return {
    id: POST_ID,
    author: MARINA,
    groupId: null,
    text: 'Fractions clicked.',
    photoPath: null,
    likeCount: 2,
    commentCount: 0,
    isLiked: false,
    isHidden: false,
    helpfulCommentId: null,
    createdAt: '2027-03-10T14:35:00Z',
    ...overrides,
  };
}

/** Its text is its id. */
export function buildMessage(id, sentAt = '2027-03-10T14:00:00Z', senderId = MARINA.id) {
  return { id, conversationId: CONVERSATION_ID, senderId, text: id, sentAt };
}

export function buildNotification(overrides = {}) {
  return {
    id: 'notification',
    type: 'comment',
    targetPath: `/posts/${POST_ID}`,
    actor: MARINA,
    data: { excerpt: 'How tall?' },
    read: false,
    createdAt: '2027-03-10T14:59:00Z',
    ...overrides,
  };
}
