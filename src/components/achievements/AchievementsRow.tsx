import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListAchievementsQuery } from '../../generated/api';
import { ListRow } from '../ui/ListRow';

export function AchievementsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const achievements = useListAchievementsQuery().data?.items;
  return (
    <ListRow
      icon="trophy"
      tone="history"
      title={t('achievements.title')}
      detail={
        achievements &&
        t('achievements.progress', {
          progress: achievements.filter(({ unlockedAt }) => unlockedAt).length,
          target: achievements.length,
        })
      }
      onPress={() => navigation.navigate('Achievements')}
    />
  );
}
