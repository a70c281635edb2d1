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

interface CommentComposerProps {
  post: Post;
  onSent: (commentId: string) => void;
}

export function CommentComposer({ post, onSent }: CommentComposerProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useTextDraft(post.id);
  const { getId, resetId } = useIdempotencyId();
  const [createComment] = useCreateCommentMutation();
  const kind = post.groupId ? 'answer' : 'comment';

  const [sendComment, isSending] = useAction(async () => {
    const text = cleanText(draft);
    const id = getId(text);
    await createComment({ id: post.id, newComment: { id, text } }).unwrap();
    resetId();
    setDraft('');
    onSent(id);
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
