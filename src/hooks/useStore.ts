import { useDispatch, useSelector } from 'react-redux';
import { selectAccount } from '../store/accountSlice';
import { selectIsOnline } from '../store/connectionSlice';
import type { AppStore } from '../store/openStore';
import type { RootState } from '../store/rootReducer';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

/** For screens that exist only once the account has loaded. */
export function useAccount() {
  const account = useAppSelector(selectAccount);
  if (!account) throw new Error('useAccount was called before the account loaded');
  return account;
}
