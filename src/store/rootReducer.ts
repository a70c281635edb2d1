import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { accountSlice } from './accountSlice';
import { assistantSlice } from './assistantSlice';
import { connectionSlice } from './connectionSlice';
import { draftsSlice } from './draftsSlice';
import { librarySlice } from './librarySlice';
import { messagesSlice } from './messagesSlice';
import { planViewSlice } from './planViewSlice';
import { preferencesSlice } from './preferencesSlice';
import { queueSlice } from './queueSlice';
import { snapshotReducer } from './snapshotSlice';

/** `account` outlives a sign-out, for that account alone; `session` is deleted by it. */
export type StorageScope = 'device' | 'account' | 'session';

export type Persist = <State>(
  slice: { name: string; reducer: Reducer<State> },
  scope: StorageScope,
) => Reducer<State>;

export function createRootReducer(persist: Persist) {
  return combineReducers({
    api: baseApi.reducer,
    connection: connectionSlice.reducer,
    snapshot: snapshotReducer,
    preferences: persist(preferencesSlice, 'device'),
    queue: persist(queueSlice, 'account'),
    drafts: persist(draftsSlice, 'account'),
    account: persist(accountSlice, 'session'),
    planView: persist(planViewSlice, 'account'),
    library: persist(librarySlice, 'session'),
    assistant: persist(assistantSlice, 'session'),
    messages: persist(messagesSlice, 'account'),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
