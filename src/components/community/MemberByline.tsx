import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../config/layout';
import type { MemberSummary } from '../../generated/api';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getMemberName } from './memberText';

interface MemberBylineProps {
  member: MemberSummary;
  /** Truncated, if need be, to keep `time` whole. */
  detail?: string | null;
  time?: string;
  /** In a screen's header, whose text grows less than the content's. */
  isInHeader?: boolean;
}

/** A member's avatar and name, which open their profile. */
export function MemberByline({ member, detail, time, isInHeader }: MemberBylineProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wraps = useIsLargeText() && !isInHeader;
  const lineProps = {
    numberOfLines: wraps ? undefined : 1,
    maxFontSizeMultiplier: isInHeader ? 1.3 : 2,
  };
  return (
    <Touchable
      accessibilityHint={member.role === 'staff' ? t('community.roles.staff') : undefined}
      onPress={() => navigation.navigate('MemberProfile', { memberId: member.id })}
      style={styles.byline}
    >
      <Avatar name={member.displayName} />
      <Column fills gap={0}>
        <Row gap={4}>
          <Text weight="semibold" {...lineProps}>
            {getMemberName(member, t)}
          </Text>
          {member.role === 'staff' && <Icon name="shield-checkmark" size={15} color="primary" />}
        </Row>
        <Row gap={0} style={wraps && styles.stackedDetails}>
          {Boolean(detail) && (
            <Text variant="metadata" color="secondaryText" {...lineProps}>
              {detail}
            </Text>
          )}
          {time && (
            <Text variant="metadata" color="secondaryText" style={styles.time}>
              {detail && !wraps ? ` · ${time}` : time}
            </Text>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stackedDetails: { flexDirection: 'column', alignItems: 'stretch' },
  time: { flexShrink: 0 },
  byline: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
  },
});
