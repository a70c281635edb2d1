import { useEffect } from 'react';
import { logError } from '../../domain/failures';
import { useUpdateAccountMutation } from '../../generated/api';
import { selectAccount } from '../../store/accountSlice';
import { useRuntime, useServices } from '../useRuntime';
import { useIsOnline } from '../useStore';

/** Stores this device's push token, if it has one, on the account. */
export function usePushToken(): void {
  const { push } = useServices();
  const { store } = useRuntime();
  const isOnline = useIsOnline();
  const [updateAccount] = useUpdateAccountMutation();

  useEffect(() => {
    async function uploadToken() {
      const pushToken = await push.register();
      if (pushToken === null || pushToken === selectAccount(store.getState())?.pushToken) return;
      await updateAccount({ accountUpdate: { pushToken } }).unwrap();
    }
    if (isOnline) uploadToken().catch(logError);
  }, [isOnline, push, store, updateAccount]);
}
