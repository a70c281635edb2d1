import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ToneName } from '../../config/colors';
import { radii } from '../../config/layout';
import { useIsOnline } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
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
  return (
    <Row role="status" style={[styles.banner, { backgroundColor: colors.tones[tone].tint }]}>
      <Icon name={icon} size={18} color={tone} />
      <Column fills>
        <Text variant="metadata" weight="medium" color={tone}>
          {title && (
            <Text variant="metadata" weight="bold" color={tone}>
              {title}
            </Text>
          )}
          {title ? ` · ${message}` : message}
        </Text>
      </Column>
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
});
