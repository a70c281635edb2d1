import { selectAccount, selectPassesPlanGate } from './accountSlice';
import { selectAllChildren, selectHasSnapshot } from './entitySelectors';
import type { RootState } from './rootReducer';

export type AccountPhase = 'loading' | 'planInactive' | 'onboarding' | 'home';

/** Which part of the app a signed-in account can reach. */
export function selectAccountPhase(state: RootState): AccountPhase {
  const account = selectAccount(state);
  if (!account) return 'loading';
  if (!selectPassesPlanGate(state)) return 'planInactive';

  const isOnboarded =
    account.hasCompletedOnboarding ||
    state.preferences.onboardedAccountIds.includes(account.id) ||
    selectAllChildren(state).length > 0;
  if (isOnboarded) return 'home';

  // Children added on another device arrive with the first pull.
  const { isOnline, syncErrorCode } = state.connection;
  const isFirstPullRunning = !selectHasSnapshot(state) && isOnline && syncErrorCode === null;
  return isFirstPullRunning ? 'loading' : 'onboarding';
}
