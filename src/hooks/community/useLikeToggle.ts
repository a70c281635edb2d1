import { communityApi } from '../../api/communityEndpoints';
import { updateCachedPost } from '../../api/postCache';
import { signalImpact } from '../../components/ui/haptics';
import { useToast } from '../../components/ui/Toast';
import { applyLike } from '../../domain/community/posts';
import type { Post } from '../../generated/api';
import { useAppDispatch } from '../useStore';

const { likePost, unlikePost } = communityApi.endpoints;

/** By post id, the state of the last tap, while a request for that post is in flight. */
const requestedLikes = new Map<string, boolean>();

/** Shows the like at once, and rolls it back if the request fails. */
export function useLikeToggle(post: Post): () => Promise<void> {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { id } = post;

  function showLike(isLiked: boolean) {
    dispatch(updateCachedPost(id, (cachedPost) => applyLike(cachedPost, isLiked)));
  }

  /** One request at a time, so that quick taps reach the server in order. */
  async function sendRequestedLike() {
    let isLikedOnServer = post.isLiked;
    try {
      while (requestedLikes.get(id) !== isLikedOnServer) {
        const endpoint = isLikedOnServer ? unlikePost : likePost;
        await dispatch(endpoint.initiate({ id }, { track: false })).unwrap();
        isLikedOnServer = !isLikedOnServer;
      }
    } catch (error) {
      toast.showError(error);
    }
    requestedLikes.delete(id);
    showLike(isLikedOnServer);
  }

  return async function toggleLike() {
    const isSending = requestedLikes.has(id);
    requestedLikes.set(id, !post.isLiked);
    signalImpact();
    showLike(!post.isLiked);
    if (!isSending) await sendRequestedLike();
  };
}
