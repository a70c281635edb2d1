import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJoinRequestsInfiniteQuery } from '../../api/villaEndpoints';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { OfflineBanner } from '../../components/ui/Banner';
import { NotFoundState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { HeroCard } from '../../components/ui/HeroCard';
import { IconButton } from '../../components/ui/IconButton';
import { PendingScreen } from '../../components/ui/PendingScreen';
import { Screen, Toolbar } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { JoinRequestList } from '../../components/villas/JoinRequestList';
import { MeetingManager } from '../../components/villas/MeetingManager';
import { MemberManager } from '../../components/villas/MemberManager';
import { useCloseVillaMutation, useGetVillaQuery } from '../../generated/api';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';

const SECTIONS = ['requests', 'meetings', 'members'] as const;

export function CoordinatorPanelScreen({ navigation, route }: ScreenProps<'CoordinatorPanel'>) {
  const { villaId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const runConfirmed = useConfirmedAction();
  const [closeVilla] = useCloseVillaMutation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('requests');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const query = useGetVillaQuery({ id: villaId }, { refetchOnMountOrArgChange: true });
  const requestPages = useJoinRequestsInfiniteQuery(villaId).currentData?.pages;
  const requestCount = requestPages?.flatMap((page) => page.items).length;
  const villa = query.currentData;
  const title = t('villas.panel.title');

  if (!villa) return <PendingScreen title={title} query={query} />;
  if (villa.status === 'closed') {
    return (
      <Screen header={<StackHeader title={title} />}>
        <NotFoundState />
      </Screen>
    );
  }

  const { name } = villa;

  function confirmClosing() {
    void runConfirmed({
      title: t('villas.close.title', { name }),
      message: t('villas.close.message'),
      confirmLabel: t('villas.close.action'),
      successMessage: t('villas.closed.title', { name }),
      perform: async () => {
        await closeVilla({ id: villaId }).unwrap();
        if (navigation.isFocused()) navigation.popTo('Villas');
      },
    });
  }

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          actions={
            <IconButton
              icon="settings-outline"
              label={t('villas.panel.menu')}
              onPress={() => setIsMenuOpen(true)}
            />
          }
        />
      }
    >
      <Toolbar>
        <OfflineBanner />
        <HeroCard watermark="home">
          <Column gap={2}>
            <Text variant="heading" color="onBrand" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {name}
            </Text>
            <Text variant="metadata" color="onBrandSecondary" maxFontSizeMultiplier={1.3}>
              {villa.region} · {t('villas.familyCount', { count: villa.memberCount })}
            </Text>
          </Column>
        </HeroCard>
        <SegmentedControl
          segments={SECTIONS.map((value) => ({
            value,
            label: t(`villas.panel.${value}`),
            count: value === 'requests' ? requestCount : 0,
          }))}
          value={section}
          onChange={setSection}
        />
      </Toolbar>
      {section === 'requests' && <JoinRequestList villaId={villaId} />}
      {section === 'meetings' && <MeetingManager villa={villa} onRefresh={query.refetch} />}
      {section === 'members' && <MemberManager villa={villa} onRefresh={query.refetch} />}
      <ActionSheet
        isOpen={isMenuOpen}
        title={name}
        actions={[
          {
            label: t('villas.form.title'),
            icon: 'create',
            onPress: () => navigation.navigate('VillaEditor', { villa }),
          },
          {
            label: t('villas.close.action'),
            icon: 'close-circle',
            isDestructive: true,
            isDisabled: !isOnline,
            onPress: confirmClosing,
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
