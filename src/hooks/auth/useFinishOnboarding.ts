import { completeOnboarding } from '../../store/preferencesSlice';
import { useAccount, useAppDispatch } from '../useStore';

export function useFinishOnboarding(): () => void {
  const dispatch = useAppDispatch();
  const account = useAccount();
  return () => void dispatch(completeOnboarding(account.id));
}
