import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../i18n/language';

/** Settings of this phone. They are remembered, also after sign out. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  /** Null follows the phone's language. */
  language: Language | null;
  isBalanceMasked: boolean;
}

const initialState: Preferences = { theme: 'system', language: null, isBalanceMasked: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesUpdated(state, action: PayloadAction<Partial<Preferences>>) {
      return { ...state, ...action.payload };
    },
  },
});

export const { preferencesUpdated } = preferencesSlice.actions;
