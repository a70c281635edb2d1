import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../../config/layout';
import type { MemberNotification } from '../../generated/api';
import { createStyles } from '../../hooks/useTheme';
import { en } from '../../i18n/en';
import { Celebration } from '../achievements/Celebration';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { NotificationContent } from './NotificationContent';
import { describeNotification, isKeyOf } from './notificationText';

const BANNER_DURATION_MS = 5000;

interface NotificationBannerProps {
  notification: MemberNotification;
  onOpen: () => void;
  onDismiss: () => void;
}

/** Sits under the header, so that Back and the header's actions stay within reach. */
export function NotificationBanner({ notification, onOpen, onDismiss }: NotificationBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title } = describeNotification(notification, t);
  const { key } = notification.data;
  const isUnlock = notification.type === 'achievement' && isKeyOf(en.achievements.badges, key);

  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const timer = setTimeout(() => dismiss(), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [title]);

  function openAndDismiss() {
    onDismiss();
    onOpen();
  }

  return (
    <Animated.View
      testID="notification-banner"
      entering={FadeInUp.duration(180)}
      style={[styles.banner, isUnlock && styles.unlock, { top: insets.top + sizes.header }]}
    >
      <Touchable onPress={openAndDismiss} style={styles.content}>
        <NotificationContent
          notification={notification}
          leading={isUnlock ? <Celebration achievementKey={key} /> : undefined}
        />
      </Touchable>
      <IconButton isPlain icon="close" label={t('notifications.dismiss')} onPress={onDismiss} />
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: spacing.gap,
    right: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: colors.raisedShadow,
  },
  unlock: { borderColor: colors.highlight },
  content: { flex: 1, flexDirection: 'row', padding: spacing.cardPadding, paddingRight: 0 },
}));
