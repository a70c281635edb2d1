import { useTranslation } from 'react-i18next';
import { useSuspendMemberMutation, type StaffMember } from '../../generated/api';
import { useConfirmedAction } from '../useConfirmedAction';

/** Returns the function that asks, then suspends a member. */
export function useSuspension() {
  const { t } = useTranslation();
  const runConfirmed = useConfirmedAction();
  const [suspendMember] = useSuspendMemberMutation();
  return ({ id, displayName, email }: StaffMember) =>
    runConfirmed({
      title: t('staff.suspension.title', { name: displayName || email }),
      message: t('staff.suspension.message'),
      confirmLabel: t('staff.suspension.confirm'),
      successMessage: t('staff.suspension.done'),
      perform: () => suspendMember({ id }).unwrap(),
    });
}
