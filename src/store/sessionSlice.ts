import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  accountId: string | null;
  /** Whether the server ended the last session. */
  hasExpired: boolean;
  /** Whether the server refuses this version of the app. */
  isUpdateRequired: boolean;
}

const initialState: SessionState = {
  status: 'restoring',
  accountId: null,
  hasExpired: false,
  isUpdateRequired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, action: PayloadAction<{ accountId: string }>) {
      state.status = 'signedIn';
      state.accountId = action.payload.accountId;
      state.hasExpired = false;
    },
    signedOut(state) {
      state.status = 'signedOut';
      state.accountId = null;
    },
    sessionExpired(state) {
      state.status = 'signedOut';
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
