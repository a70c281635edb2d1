import { useTranslation } from 'react-i18next';
import { ChildCard } from '../../components/children/ChildCard';
import { ChildrenIllustration } from '../../components/children/ChildrenIllustration';
import { FirstPullState } from '../../components/sync/FirstPullState';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { List } from '../../components/ui/List';
import { Footer, Screen } from '../../components/ui/Screen';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectActiveChildren, selectHasSnapshot } from '../../store/entitySelectors';

export function ChildrenScreen({ navigation }: ScreenProps<'Children'>) {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const children = useAppSelector(selectActiveChildren);
  const hasSnapshot = useAppSelector(selectHasSnapshot);
  const addButton = (
    <Button
      icon="add"
      label={t('children.add')}
      onPress={() => navigation.navigate('ChildEditor', {})}
    />
  );
  return (
    <Screen header={<StackHeader title={t('children.title')} />}>
      <SyncBanner />
      <List
        items={children}
        getKey={(child) => child.id}
        renderItem={(child) => (
          <ChildCard
            child={child}
            onPress={() => navigation.navigate('ChildEditor', { childId: child.id })}
          />
        )}
        empty={
          hasSnapshot ? (
            <EmptyState
              illustration={<ChildrenIllustration />}
              title={t('children.empty.title')}
              message={t('children.empty.message')}
            >
              {addButton}
            </EmptyState>
          ) : (
            <FirstPullState />
          )
        }
        onRefresh={sync.synchronize}
      />
      {children.length > 0 && <Footer>{addButton}</Footer>}
    </Screen>
  );
}
