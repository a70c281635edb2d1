import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWithdrawJoinRequestMutation, type VillaDetail } from '../../generated/api';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useStore';
import { Button } from '../ui/Button';
import { FieldRow } from '../ui/FieldRow';

/** The footer of a villa's screen, for anyone but a plain member. */
export function MembershipAction({ villa }: { villa: VillaDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const runConfirmed = useConfirmedAction();
  const [withdrawRequest] = useWithdrawJoinRequestMutation();
  const { id: villaId, name, relation } = villa;

  function confirmWithdrawal() {
    void runConfirmed({
      title: t('villas.withdraw.title'),
      message: t('villas.withdraw.message', { name }),
      confirmLabel: t('villas.withdraw.confirm'),
      successMessage: t('villas.withdraw.done'),
      perform: () => withdrawRequest({ id: villaId }).unwrap(),
    });
  }

  if (relation === 'coordinator') {
    return (
      <Button
        icon="options"
        label={t('villas.panel.title')}
        onPress={() => navigation.navigate('CoordinatorPanel', { villaId })}
      />
    );
  }
  const openRequestForm = () => navigation.navigate('JoinRequest', { villaId, villaName: name });
  if (relation !== 'pending') {
    return (
      <Button label={t('villas.join.title')} isDisabled={!isOnline} onPress={openRequestForm} />
    );
  }
  return (
    <FieldRow>
      <Button isDisabled label={t('villas.relations.pending')} onPress={openRequestForm} />
      <Button
        variant="secondary"
        label={t('villas.withdraw.action')}
        isDisabled={!isOnline}
        onPress={confirmWithdrawal}
      />
    </FieldRow>
  );
}
