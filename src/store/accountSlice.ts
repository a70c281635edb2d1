import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { generatedApi, type Account } from '../generated/api';

interface AccountState {
  /** The last `GET /me` response, which holds while offline. */
  profile: Account | null;
  checkedAtMs: number;
}

const initialState: AccountState = { profile: null, checkedAtMs: 0 };

const { getAccount, updateAccount } = generatedApi.endpoints;

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled),
      (_state, { payload, meta }) => ({ profile: payload, checkedAtMs: meta.fulfilledTimeStamp }),
    );
  },
  selectors: {
    selectAccount: (state) => state.profile,
    selectAccountCheckTime: (state) => state.checkedAtMs,
    selectPassesPlanGate: ({ profile }) =>
      profile?.role === 'staff' || profile?.planStatus === 'active',
  },
});

export const { selectAccount, selectAccountCheckTime, selectPassesPlanGate } =
  accountSlice.selectors;

export function refreshAccount() {
  return getAccount.initiate(undefined, { forceRefetch: true, subscribe: false });
}
