import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `deleted`: the account was deleted, from any phone. `expired`: any other 401. */
export type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

interface SessionState {
  /** `locked`: a session exists, and the biometric prompt has not been passed since the launch. */
  status: 'restoring' | 'locked' | 'signedIn' | SessionEndReason;
}

const initialState: SessionState = { status: 'restoring' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<{ isLocked: boolean }>) {
      state.status = action.payload.isLocked ? 'locked' : 'signedIn';
    },
    sessionUnlocked(state) {
      // A 401 can end the session while the prompt is open.
      if (state.status === 'locked') {
        state.status = 'signedIn';
      }
    },
    /** A slice that holds a merchant's data resets itself on this action. */
    sessionEnded(state, action: PayloadAction<SessionEndReason>) {
      state.status = action.payload;
    },
  },
});

export const { sessionStarted, sessionUnlocked, sessionEnded } = sessionSlice.actions;
