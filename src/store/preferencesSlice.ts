import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Preferences {
  colorMode: 'system' | 'light' | 'dark';
  accent: 'blue' | 'purple' | 'green' | 'red';
}

const initialState: Preferences = { colorMode: 'system', accent: 'blue' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      return { ...state, ...action.payload };
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
