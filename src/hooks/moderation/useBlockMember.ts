import { useTranslation } from 'react-i18next';
import { communityApi } from '../../api/communityEndpoints';
import { removeListedPosts } from '../../api/postCache';
import { getMemberName } from '../../components/community/memberText';
import { useDialog } from '../../components/ui/Dialog';
import { useToast } from '../../components/ui/Toast';
import type { MemberSummary } from '../../generated/api';
import { useAction } from '../useAction';
import { useAppDispatch } from '../useStore';

const { blockMember, unblockMember } = communityApi.endpoints;

/** Asks, blocks, and offers Undo. */
export function useBlockMember(member: MemberSummary, onBlocked?: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const dialog = useDialog();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const name = getMemberName(member, t);
  const { id } = member;

  const [confirmAndBlock] = useAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: t('community.block.title', { name }),
      message: t('community.block.message'),
      confirmLabel: t('community.block.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(blockMember.initiate({ id })).unwrap();
    dispatch(removeListedPosts(({ author }) => author.id === id));
    toast.showSuccess(t('community.block.done', { name }), () =>
      dispatch(unblockMember.initiate({ id })).unwrap(),
    );
    onBlocked?.();
  });
  return confirmAndBlock;
}
