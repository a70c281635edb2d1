import type { PostFormValues } from '../../domain/community/posts';
import { isLocalPhotoPath } from '../../domain/photos';
import { useCreatePostMutation, type Post } from '../../generated/api';
import { useIdempotencyId } from '../useIdempotencyId';
import { useRuntime } from '../useRuntime';

/** A picked photo's file stays until the next launch removes it, since a record may share it. */
export function usePublishPost(): (values: PostFormValues) => Promise<Post> {
  const { photos } = useRuntime();
  const [createPost] = useCreatePostMutation();
  const { getId } = useIdempotencyId();

  return async function publishPost(values) {
    const id = getId(JSON.stringify(values));
    const photoPath =
      values.photoPath && isLocalPhotoPath(values.photoPath)
        ? await photos.uploadLocalPhoto(values.photoPath)
        : values.photoPath;
    return createPost({ newPost: { ...values, id, photoPath } }).unwrap();
  };
}
