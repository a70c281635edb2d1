import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button } from '../../components/ui/Button';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { CodedError } from '../../domain/failures';
import { useGetPublisherInfoQuery } from '../../generated/api';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useAction } from '../../hooks/useAction';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useAccount, useAppDispatch, useIsOnline } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { refreshAccount } from '../../store/accountSlice';

export function PlanInactiveScreen({ navigation }: ScreenProps<'PlanInactive'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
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
      <Text color="secondaryText">
        {t(planStatus === 'expired' ? 'auth.planInactive.expired' : 'auth.planInactive.none')}
      </Text>
      <RowGroup>
        <ListRow icon="person" title={t('auth.planInactive.account')} subtitle={email} />
        <ListRow
          icon="ribbon"
          tone="warning"
          title={t('auth.planInactive.status')}
          subtitle={t(`auth.planStatuses.${planStatus}`)}
        />
        {planEndsAt && (
          <ListRow
            icon="calendar"
            tone="math"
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
          isDisabled={!isOnline}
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
