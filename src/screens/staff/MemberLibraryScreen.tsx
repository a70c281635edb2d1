import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STAFF_QUERY_OPTIONS, useLoadWholeLibraryQuery } from '../../api/staffEndpoints';
import { LibraryAccessTree } from '../../components/staff/LibraryAccessTree';
import { SupportIllustration } from '../../components/support/SupportIllustration';
import { OfflineBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { PendingScreen } from '../../components/ui/PendingScreen';
import { Footer, Screen, Toolbar } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useToast } from '../../components/ui/Toast';
import {
  useGetMemberEntitlementsQuery,
  useSetMemberEntitlementsMutation,
} from '../../generated/api';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';

export function MemberLibraryScreen({ route }: ScreenProps<'MemberLibrary'>) {
  const id = route.params.memberId;
  const { t } = useTranslation();
  const toast = useToast();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const libraryQuery = useLoadWholeLibraryQuery(undefined, STAFF_QUERY_OPTIONS);
  const entitlementsQuery = useGetMemberEntitlementsQuery({ id });
  const [setEntitlements] = useSetMemberEntitlementsMutation();
  const [editedIds, setEditedIds] = useState<Set<string> | null>(null);
  const selectedIds = editedIds ?? new Set(entitlementsQuery.currentData?.libraryItemIds);
  const allowLeaving = useDiscardGuard(editedIds !== null);
  const title = t('staff.library.title');

  const [save, isSaving] = useAction(async () => {
    await setEntitlements({ id, entitlementUpdate: { libraryItemIds: [...selectedIds] } }).unwrap();
    toast.showSuccess(t('staff.library.saved'));
    allowLeaving();
    closeScreen();
  });

  if (!libraryQuery.data) return <PendingScreen title={title} query={libraryQuery} />;
  if (!entitlementsQuery.currentData) {
    return <PendingScreen title={title} query={entitlementsQuery} />;
  }
  return (
    <Screen header={<StackHeader isClosable title={title} />}>
      {!isOnline && (
        <Toolbar>
          <OfflineBanner message={t('auth.offline')} />
        </Toolbar>
      )}
      {libraryQuery.data.length === 0 ? (
        <EmptyState
          illustration={<SupportIllustration />}
          title={t('staff.library.emptyTitle')}
          message={t('staff.library.emptyMessage')}
        />
      ) : (
        <LibraryAccessTree
          items={libraryQuery.data}
          selectedIds={selectedIds}
          onChange={setEditedIds}
        />
      )}
      <Footer>
        <Text variant="metadata" color="secondaryText" isCentered>
          {t('staff.library.granted', {
            granted: selectedIds.size,
            total: libraryQuery.data.length,
          })}
        </Text>
        <Button
          label={t('common.save')}
          onPress={save}
          isLoading={isSaving}
          isDisabled={!isOnline || editedIds === null}
        />
      </Footer>
    </Screen>
  );
}
