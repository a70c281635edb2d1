import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/layout';
import type { StaffMember } from '../../generated/api';
import { getMemberName } from '../community/memberText';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PLAN_TONES = { active: 'success', expired: 'warning', none: 'other' } as const;

export function StaffMemberRow({ member }: { member: StaffMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderStatus() {
    if (member.isSuspended) return <Tag tone="danger" label={t('staff.suspension.status')} />;
    if (member.role === 'staff') return <Tag tone="primary" label={t('auth.roles.staff')} />;
    return (
      <Tag
        tone={PLAN_TONES[member.planStatus]}
        label={t(`auth.planStatuses.${member.planStatus}`)}
      />
    );
  }

  return (
    <Touchable
      onPress={() => navigation.navigate('StaffMember', { memberId: member.id })}
      style={styles.row}
    >
      <Avatar name={member.displayName} />
      <Column fills gap={2}>
        <Row wraps gap={4} justify="space-between">
          <Text weight="medium">{getMemberName(member, t)}</Text>
          {renderStatus()}
        </Row>
        <Text variant="metadata" color="secondaryText">
          {member.email}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: 10 },
});
