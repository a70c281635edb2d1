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

/** A member's avatar and name, which open their profile. */
export function MemberByline({ member, detail }: { member: MemberSummary; detail: string }) {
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
        {detail !== '' && (
          <Text variant="metadata" color="secondaryText" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
  },
});
