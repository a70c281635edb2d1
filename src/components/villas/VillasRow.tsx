import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetOwnVillasQuery } from '../../generated/api';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { ListRow } from '../ui/ListRow';

/** The More tab's row, with the date of the member's next meeting. */
export function VillasRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { format } = useDateFormatter();
  const villas = useGetOwnVillasQuery().data?.items ?? [];
  const [nextMeetingAt] = villas
    .flatMap((villa) => (villa.relation === 'pending' ? [] : (villa.nextMeetingAt ?? [])))
    .sort();
  return (
    <ListRow
      icon="home"
      tone="science"
      title={t('villas.title')}
      detail={nextMeetingAt && format(nextMeetingAt, 'shortWeekdayDayMonth')}
      onPress={() => navigation.navigate('Villas')}
    />
  );
}
