import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/layout';
import type { MemberNotification } from '../../generated/api';
import { useTheme } from '../../hooks/useTheme';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { NOTIFICATION_APPEARANCES } from './appearances';
import { describeNotification } from './notificationText';

interface NotificationContentProps {
  notification: MemberNotification;
  /** Replaces the avatar or the type's tile. */
  leading?: ReactNode;
  time?: string;
}

export function NotificationContent({ notification, leading, time }: NotificationContentProps) {
  const { t } = useTranslation();
  const { title, detail } = describeNotification(notification, t);
  return (
    <Row fills gap={spacing.gap}>
      {leading ?? <NotificationIcon notification={notification} />}
      <Column fills gap={2}>
        <Text variant="control" weight={notification.read ? 'regular' : 'semibold'}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="metadata" color="secondaryText" numberOfLines={2}>
            {detail}
          </Text>
        )}
        {time && (
          <Text variant="caption" weight="regular" color="secondaryText">
            {time}
          </Text>
        )}
      </Column>
    </Row>
  );
}

function NotificationIcon({ notification: { type, actor } }: { notification: MemberNotification }) {
  const { colors } = useTheme();
  const { icon, tone } = NOTIFICATION_APPEARANCES[type];
  if (!actor) return <IconTile icon={icon} tone={tone} />;
  const backgroundColor = colors.tones[tone].foreground;
  return (
    <View>
      <Avatar name={actor.displayName} size={44} />
      <View style={[styles.typeBadge, { backgroundColor, borderColor: colors.surface }]}>
        <Icon name={icon} size={11} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  typeBadge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.round,
  },
});
