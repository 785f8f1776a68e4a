import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** Null when nobody is signed in. */
  accountId: string | null;
  /** Whether the server ended the last session. */
  hasExpired: boolean;
  /** Whether the server refuses this version of the app. */
  isUpdateRequired: boolean;
}

const initialState: SessionState = {
  accountId: null,
  hasExpired: false,
  isUpdateRequired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, action: PayloadAction<{ accountId: string }>) {
      state.accountId = action.payload.accountId;
      state.hasExpired = false;
    },
    signedOut(state) {
      state.accountId = null;
    },
    sessionExpired(state) {
      state.accountId = null;
      state.hasExpired = true;
    },
    updateRequired(state) {
      state.isUpdateRequired = true;
    },
  },
});

export const { signedIn, signedOut, sessionExpired, updateRequired } =
  sessionSlice.actions;

export const isSessionEnd = isAnyOf(signedOut, sessionExpired);
