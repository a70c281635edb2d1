import { POST_ID } from '../../dev/testing/community';
import { resolveTargetPath } from './targetPaths';

test.each([
  [`/posts/${POST_ID}`, { name: 'Post', params: { postId: POST_ID } }],
  ['/achievements', { name: 'Achievements' }],
  ['/not-known-yet', { name: 'Notifications' }],
])('target path %s opens %j', (targetPath, expected) => {
  expect(resolveTargetPath(targetPath)).toEqual(expected);
});
