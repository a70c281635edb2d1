import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../config/layout';
import type { MemberSummary } from '../../generated/api';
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
}

/** A member's avatar and name, which open their profile. */
export function MemberByline({ member, detail, time }: MemberBylineProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('MemberProfile', { memberId: member.id })}
      style={styles.byline}
    >
      <Avatar name={member.displayName} />
      <Column fills gap={0}>
        <Row gap={4}>
          <Text weight="semibold" numberOfLines={1}>
            {getMemberName(member, t)}
          </Text>
          {member.role === 'staff' && <Icon name="shield-checkmark" size={15} color="primary" />}
        </Row>
        <Row gap={0}>
          {Boolean(detail) && (
            <Text variant="metadata" color="secondaryText" numberOfLines={1}>
              {detail}
            </Text>
          )}
          {time && (
            <Text variant="metadata" color="secondaryText" style={styles.time}>
              {detail ? ` · ${time}` : time}
            </Text>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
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
