import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { OfflineBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Column } from '../../components/ui/Stack';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { CodedError } from '../../domain/failures';
import { useGetPublisherInfoQuery } from '../../generated/api';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useAction } from '../../hooks/useAction';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useAccount, useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { refreshAccount } from '../../store/accountSlice';

export function PlanInactiveScreen({ navigation }: ScreenProps<'PlanInactive'>) {
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const dispatch = useAppDispatch();
  const { email, planStatus, planEndsAt } = useAccount();
  const supportEmail = useGetPublisherInfoQuery().data?.supportEmail;
  const [signOut] = useSignOut();
  const [composeMail] = useAction(() => Linking.openURL(`mailto:${supportEmail}`));
  const [refresh, isRefreshing] = useAction(async () => {
    const account = await dispatch(refreshAccount()).unwrap();
    if (account.planStatus !== 'active') {
      throw new CodedError('plan_still_inactive', `planStatus is ${account.planStatus}`);
    }
  });

  return (
    <AuthLayout title={t('auth.planInactive.title')}>
      <OfflineBanner message={t('auth.offline')} />
      <Text color="secondaryText">
        {t(planStatus === 'expired' ? 'auth.planInactive.expired' : 'auth.planInactive.none')}
      </Text>
      <RowGroup>
        <ListRow
          icon="person"
          title={t('auth.planInactive.status')}
          subtitle={email}
          trailing={
            <Column>
              <Tag tone="warning" label={t(`auth.planStatuses.${planStatus}`)} />
            </Column>
          }
        />
        {planEndsAt && (
          <ListRow
            icon="calendar"
            tone="history"
            title={t('auth.planInactive.endDate')}
            subtitle={format(planEndsAt, 'longDate')}
          />
        )}
        {supportEmail && (
          <ListRow
            icon="mail"
            tone="geography"
            title={t('auth.planInactive.contact')}
            subtitle={supportEmail}
            onPress={composeMail}
          />
        )}
      </RowGroup>
      <Column>
        <Button
          icon="refresh"
          label={t('auth.planInactive.refresh')}
          onPress={refresh}
          isLoading={isRefreshing}
        />
        <Button variant="secondary" label={t('auth.signOut.action')} onPress={signOut} />
        <Button
          isCompact
          variant="plain"
          label={t('settings.deletion.title')}
          onPress={() => navigation.navigate('InactiveDataDeletion')}
        />
      </Column>
    </AuthLayout>
  );
}
