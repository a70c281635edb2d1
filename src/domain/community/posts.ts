import { z } from 'zod';
import type { Post } from '../../generated/api';
import { buildTextSchema } from '../validation';

export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 1000;

export function buildPostSchema(isQuestion: boolean) {
  return z.object({
    text: buildTextSchema(MAX_POST_LENGTH),
    photoPath: z.string().nullable(),
    groupId: z
      .string()
      .nullable()
      .refine((groupId) => !isQuestion || groupId !== null, 'group_required'),
  });
}

export type PostFormValues = z.infer<ReturnType<typeof buildPostSchema>>;

/** Mutates `post`. Idempotent, so a rollback after a refetch leaves the count right. */
export function applyLike(post: Post, isLiked: boolean): void {
  if (post.isLiked === isLiked) return;
  post.isLiked = isLiked;
  post.likeCount += isLiked ? 1 : -1;
}
