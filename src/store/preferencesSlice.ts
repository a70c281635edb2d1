import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../generated/api';

/** Belongs to the phone, not to an account. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  /** Accounts that finished or skipped onboarding here, which the server may not know yet. */
  onboardedAccountIds: string[];
}

const initialState: Preferences = { theme: 'system', language: 'system', onboardedAccountIds: [] };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setTheme(state, { payload }: PayloadAction<Preferences['theme']>) {
      state.theme = payload;
    },
    setLanguage(state, { payload }: PayloadAction<Preferences['language']>) {
      state.language = payload;
    },
    completeOnboarding(state, { payload: accountId }: PayloadAction<string>) {
      state.onboardedAccountIds.push(accountId);
    },
  },
});

export const { setTheme, setLanguage, completeOnboarding } = preferencesSlice.actions;
