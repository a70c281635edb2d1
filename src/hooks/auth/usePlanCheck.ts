import { useEffect } from 'react';
import { PLAN_CHECK_INTERVAL_MS } from '../../config/limits';
import { refreshAccount, selectAccountCheckTime } from '../../store/accountSlice';
import { useForeground } from '../useForeground';
import { useAppDispatch, useAppSelector, useIsOnline } from '../useStore';

/** Checks the plan again 24 hours after the last check, or as soon after that as is possible. */
export function usePlanCheck(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const dueTimeMs = useAppSelector(selectAccountCheckTime) + PLAN_CHECK_INTERVAL_MS;

  useEffect(() => {
    if (!isOnline) return;
    const delayMs = Math.max(0, dueTimeMs - Date.now());
    const timer = setTimeout(() => dispatch(refreshAccount()), delayMs);
    return () => clearTimeout(timer);
  }, [dispatch, dueTimeMs, isOnline]);

  useForeground(() => {
    if (Date.now() >= dueTimeMs) void dispatch(refreshAccount());
  });
}
