import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ToneName } from '../../config/colors';
import { spacing } from '../../config/layout';
import { useJoinGroupMutation, useLeaveGroupMutation, type GroupTopic } from '../../generated/api';
import type { LocalizedGroup } from '../../hooks/community/useGroups';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useStore';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useToast } from '../ui/Toast';
import { Touchable } from '../ui/Touchable';
import { ActionRow } from './ActionRow';

const APPEARANCES: Record<GroupTopic, { icon: IconName; tone: ToneName }> = {
  literacy: { icon: 'pencil', tone: 'portuguese' },
  between_books: { icon: 'book', tone: 'history' },
  grammar: { icon: 'text', tone: 'math' },
  projects: { icon: 'flask', tone: 'science' },
  home_method: { icon: 'home', tone: 'geography' },
};

/** `onOpen` is omitted on the group's own screen. */
export function GroupCard({ group, onOpen }: { group: LocalizedGroup; onOpen?: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const [joinGroup] = useJoinGroupMutation();
  const [leaveGroup] = useLeaveGroupMutation();
  const { id, name, isMember, memberCount } = group;

  const [toggleMembership, isToggling] = useAction(async () => {
    await (isMember ? leaveGroup : joinGroup)({ id }).unwrap();
    toast.showSuccess(t(isMember ? 'community.groups.left' : 'community.groups.joined', { name }));
  });

  const summary = (
    <Row gap={spacing.gap}>
      <IconTile {...APPEARANCES[group.topic]} />
      <Column fills gap={0}>
        <Text variant="cardTitle">{name}</Text>
        <Text variant="metadata" color="secondaryText">
          {group.description}
        </Text>
      </Column>
      {onOpen && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </Row>
  );

  return (
    <Card testID="group" style={styles.card}>
      {onOpen ? <Touchable onPress={onOpen}>{summary}</Touchable> : summary}
      <ActionRow
        minContentWidth={130}
        action={
          <Button
            isCompact
            variant={isMember ? 'plain' : 'secondary'}
            label={t(isMember ? 'community.groups.leave' : 'community.groups.join')}
            isLoading={isToggling}
            isDisabled={!isOnline}
            onPress={toggleMembership}
            style={styles.button}
          />
        }
      >
        <Row gap={6}>
          <Icon
            name={isMember ? 'checkmark-circle' : 'people-outline'}
            size={17}
            color={isMember ? 'success' : 'secondaryText'}
          />
          <Column fills>
            <Text variant="metadata" color="secondaryText">
              {isMember && `${t('community.groups.isMember')} · `}
              {memberCount > 0
                ? t('community.groups.memberCount', { count: memberCount })
                : t('community.groups.noMembers')}
            </Text>
          </Column>
        </Row>
      </ActionRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.gap },
  button: { minWidth: 80 },
});
