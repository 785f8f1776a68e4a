import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Accent, ThemeMode } from '../themes/palettes';

export interface Preferences {
  colorMode: ThemeMode;
  accent: Accent;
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
