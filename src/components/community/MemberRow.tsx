import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MemberSummary } from '../../generated/api';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { describeMember, getMemberName } from './memberText';

/** A row of a `RowGroup` that opens the member's profile. */
export function MemberRow({ member }: { member: MemberSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={getMemberName(member, t)}
      subtitle={describeMember(member, t)}
      hasChevron={false}
      onPress={() => navigation.navigate('MemberProfile', { memberId: member.id })}
    />
  );
}
