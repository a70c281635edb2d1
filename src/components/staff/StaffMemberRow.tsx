import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '../../generated/api';
import { getMemberName } from '../community/memberText';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { Tag } from '../ui/Tag';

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
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={getMemberName(member, t)}
      subtitle={member.email}
      trailing={<Column>{renderStatus()}</Column>}
      hasChevron={false}
      onPress={() => navigation.navigate('StaffMember', { memberId: member.id })}
    />
  );
}
