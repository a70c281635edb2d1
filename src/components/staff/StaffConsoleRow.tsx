import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetQueueCountsQuery } from '../../generated/api';
import { CountBadge } from '../ui/CountBadge';
import { ListRow } from '../ui/ListRow';

export function StaffConsoleRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = Object.values(useGetQueueCountsQuery().data ?? {});
  return (
    <ListRow
      icon="shield-checkmark"
      title={t('staff.title')}
      trailing={<CountBadge count={counts.reduce((sum, count) => sum + count, 0)} />}
      onPress={() => navigation.navigate('StaffConsole')}
    />
  );
}
