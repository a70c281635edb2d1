import { useTranslation } from 'react-i18next';
import { MAX_COMMENT_LENGTH } from '../../domain/community/posts';
import { cleanText } from '../../domain/text';
import { useCreateCommentMutation, type Post } from '../../generated/api';
import { useAction } from '../../hooks/useAction';
import { useIdempotencyId } from '../../hooks/useIdempotencyId';
import { useIsOnline } from '../../hooks/useStore';
import { useTextDraft } from '../../hooks/useTextDraft';
import { Composer } from '../ui/Composer';
import { useToast } from '../ui/Toast';

export function CommentComposer({ post }: { post: Post }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useTextDraft(post.id);
  const { getId, resetId } = useIdempotencyId();
  const [createComment] = useCreateCommentMutation();
  const kind = post.groupId ? 'answer' : 'comment';

  const [sendComment, isSending] = useAction(async () => {
    const text = cleanText(draft);
    await createComment({ id: post.id, newComment: { id: getId(text), text } }).unwrap();
    resetId();
    setDraft('');
    toast.showSuccess(t(`community.thread.${kind}.sent`));
  });

  return (
    <Composer
      label={t(`community.thread.${kind}.prompt`)}
      value={draft}
      onChange={(text) => !isSending && setDraft(text)}
      onSend={sendComment}
      lengthLimit={MAX_COMMENT_LENGTH}
      isSending={isSending}
      isDisabled={!isOnline}
    />
  );
}
