import { useRef } from 'react';
import { communityApi, updateCachedPost } from '../../api/communityEndpoints';
import { signalImpact } from '../../components/ui/haptics';
import { useToast } from '../../components/ui/Toast';
import { applyLike } from '../../domain/community/posts';
import type { Post } from '../../generated/api';
import { useAppDispatch } from '../useStore';

const { likePost, unlikePost } = communityApi.endpoints;

/** Shows the like at once, and rolls it back if the request fails. */
export function useLikeToggle(post: Post): () => void {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const lastRequestRef = useRef(Promise.resolve());
  const { id } = post;

  function showLike(isLiked: boolean) {
    dispatch(updateCachedPost(id, (cachedPost) => applyLike(cachedPost, isLiked)));
  }

  async function sendLike(isLiked: boolean) {
    try {
      await dispatch((isLiked ? likePost : unlikePost).initiate({ id }, { track: false })).unwrap();
    } catch (error) {
      showLike(!isLiked);
      toast.showError(error);
    }
  }

  return function toggleLike() {
    const isLiked = !post.isLiked;
    signalImpact();
    showLike(isLiked);
    // Chained, so that quick taps reach the server in order.
    lastRequestRef.current = lastRequestRef.current.then(() => sendLike(isLiked));
  };
}
