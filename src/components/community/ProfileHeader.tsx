import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { radii, sizes, spacing } from '../../config/layout';
import { useOpenConversationMutation, type MemberSummary } from '../../generated/api';
import { useBlockMember } from '../../hooks/moderation/useBlockMember';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useAccount, useIsOnline } from '../../hooks/useStore';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { getMemberName } from './memberText';

const AVATAR_SIZE = 76;

const ROLE_APPEARANCES = {
  member: { icon: 'person', tone: 'other' },
  coordinator: { icon: 'home', tone: 'science' },
  staff: { icon: 'shield-checkmark', tone: 'primary' },
} as const;

export function ProfileHeader({ member }: { member: MemberSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useAccount().id === member.id;
  const isOnline = useIsOnline();
  const blockMember = useBlockMember(member, useCloseScreen());
  const [openConversation] = useOpenConversationMutation();
  const [startConversation, isStarting] = useAction(async () => {
    const { id } = await openConversation({ newConversation: { memberId: member.id } }).unwrap();
    if (!navigation.isFocused()) return;
    const previousParams = navigation.getState()?.routes.at(-2)?.params;
    if (shallowEqual(previousParams, { conversationId: id })) navigation.goBack();
    else navigation.navigate('Conversation', { conversationId: id });
  });

  return (
    <Card style={styles.card}>
      <Column align="center" gap={6}>
        <Avatar name={member.displayName} size={AVATAR_SIZE} />
        <Text role="heading" variant="heading" isCentered>
          {getMemberName(member, t)}
        </Text>
        {member.region && (
          <Row gap={4}>
            <Icon name="location-outline" size={15} color="secondaryText" />
            <Text variant="metadata" color="secondaryText">
              {member.region}
            </Text>
          </Row>
        )}
        <Row>
          <Tag {...ROLE_APPEARANCES[member.role]} label={t(`community.roles.${member.role}`)} />
        </Row>
      </Column>
      {isOwn ? (
        <Text variant="metadata" color="secondaryText" isCentered>
          {t('community.profile.privacy')}
        </Text>
      ) : (
        <Row wraps>
          <Button
            isCompact
            icon="chatbubble-outline"
            label={t('community.profile.message')}
            isLoading={isStarting}
            isDisabled={!isOnline}
            onPress={startConversation}
            style={styles.mainAction}
          />
          <Button
            isCompact
            variant="secondaryDanger"
            icon="ban"
            label={t('community.block.action')}
            isDisabled={!isOnline}
            onPress={blockMember}
            style={styles.action}
          />
        </Row>
      )}
    </Card>
  );
}

export function ProfileSkeleton() {
  return (
    <Card style={styles.card}>
      <Column align="center">
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.round} />
        <Skeleton width="50%" height={20} />
        <Skeleton width="30%" />
      </Column>
      <Skeleton height={sizes.touchTarget} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter, paddingTop: 20 },
  mainAction: { flexGrow: 3 },
  action: { flexGrow: 1 },
});
