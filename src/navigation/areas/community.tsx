import { AchievementsScreen } from '../../screens/achievements/AchievementsScreen';
import { GroupScreen } from '../../screens/community/GroupScreen';
import { MemberProfileScreen } from '../../screens/community/MemberProfileScreen';
import { PostEditorScreen } from '../../screens/community/PostEditorScreen';
import { PostScreen } from '../../screens/community/PostScreen';
import { ConversationScreen } from '../../screens/messages/ConversationScreen';
import { BlockedMembersScreen } from '../../screens/moderation/BlockedMembersScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { EDITOR_OPTIONS, Stack } from '../Stack';

export interface PostEditorParams {
  /** `record` is a post that starts from a learning record. */
  kind: 'post' | 'question' | 'record';
  text?: string;
  photoPath?: string | null;
  groupId?: string;
}

export type CommunityParamList = {
  Post: { postId: string };
  PostEditor: PostEditorParams;
  Group: { groupId: string };
  MemberProfile: { memberId: string };
  Conversation: { conversationId: string };
  BlockedMembers: undefined;
  Notifications: undefined;
  Achievements: undefined;
};

export const communityScreens = (
  <>
    <Stack.Screen name="Post" component={PostScreen} />
    <Stack.Screen name="PostEditor" component={PostEditorScreen} options={EDITOR_OPTIONS} />
    <Stack.Screen name="Group" component={GroupScreen} />
    <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
    <Stack.Screen name="Conversation" component={ConversationScreen} />
    <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="Achievements" component={AchievementsScreen} />
  </>
);
