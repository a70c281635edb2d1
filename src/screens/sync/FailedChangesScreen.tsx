import { useTranslation } from 'react-i18next';
import { RecordsIllustration } from '../../components/records/RecordsIllustration';
import { FailedChangeCard } from '../../components/sync/FailedChangeCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectFailedMutations } from '../../store/queueSelectors';

export function FailedChangesScreen({ navigation }: ScreenProps<'FailedChanges'>) {
  const { t } = useTranslation();
  const mutations = useAppSelector(selectFailedMutations);
  return (
    <Screen header={<StackHeader title={t('sync.title')} />}>
      <List
        items={mutations}
        getKey={(mutation) => mutation.id}
        renderItem={(mutation) => <FailedChangeCard mutation={mutation} />}
        empty={
          <EmptyState
            illustration={<RecordsIllustration />}
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
          >
            <Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
