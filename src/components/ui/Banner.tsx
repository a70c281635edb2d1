import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ToneName } from '../../config/colors';
import { radii } from '../../config/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOnline } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BannerProps {
  tone: ToneName;
  icon: IconName;
  /** Set in bold before `message`. */
  title?: string;
  message: string;
  action?: ReactNode;
}

export function Banner({ tone, icon, title, message, action }: BannerProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Row
      role="status"
      wraps={isLargeText}
      justify="flex-end"
      style={[styles.banner, { backgroundColor: colors.tones[tone].tint }]}
    >
      <Row fills style={isLargeText && styles.wideMessage}>
        <Icon name={icon} size={18} color={tone} />
        <Text variant="metadata" weight="medium" color={tone}>
          {title && (
            <Text variant="metadata" weight="bold" color={tone}>
              {title}
            </Text>
          )}
          {title ? ` · ${message}` : message}
        </Text>
      </Row>
      {action}
    </Row>
  );
}

/** Renders nothing while online. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.offline')}
      message={message ?? t('common.offlineMessage')}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.field },
  // Leaves room for an icon button, and moves a worded action to its own line.
  wideMessage: { minWidth: '75%' },
});
