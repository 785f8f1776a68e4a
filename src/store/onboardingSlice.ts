import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionExpired, signedOut } from './sessionSlice';

/** The state of flows that start before sign-in and resume after it. */
interface OnboardingState {
  /** The code of an opened invite link, until the user joins. */
  inviteCode: string | null;
  /** The challenge of an opened link, until its screen opens. */
  linkedChallengeId: string | null;
  isResettingPassword: boolean;
  /** Whether the session just started from an e-mailed link or code. */
  isEmailVerified: boolean;
}

const initialState: OnboardingState = {
  inviteCode: null,
  linkedChallengeId: null,
  isResettingPassword: false,
  isEmailVerified: false,
};

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    inviteCodeChanged(state, action: PayloadAction<string | null>) {
      state.inviteCode = action.payload;
    },
    linkedChallengeChanged(state, action: PayloadAction<string | null>) {
      state.linkedChallengeId = action.payload;
    },
    membershipChanged: () => initialState,
    signInEmailSent(state, action: PayloadAction<{ isReset: boolean }>) {
      state.isResettingPassword = action.payload.isReset;
      state.isEmailVerified = false;
    },
    emailVerified(state) {
      state.isEmailVerified = true;
    },
    passwordStepFinished(state) {
      state.isResettingPassword = false;
      state.isEmailVerified = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(sessionExpired, state => {
        state.isEmailVerified = false;
      }),
});

export const {
  inviteCodeChanged,
  linkedChallengeChanged,
  membershipChanged,
  signInEmailSent,
  emailVerified,
  passwordStepFinished,
} = onboardingSlice.actions;
