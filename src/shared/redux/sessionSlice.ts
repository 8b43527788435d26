import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `expired`: the server answered 401. */
export type SessionEndReason = 'signedOut' | 'expired';

interface SessionState {
  status: 'restoring' | 'signedIn' | SessionEndReason;
}

const initialState: SessionState = { status: 'restoring' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state) {
      state.status = 'signedIn';
    },
    /** A slice that holds a merchant's data resets itself on this action. */
    sessionEnded(state, action: PayloadAction<SessionEndReason>) {
      state.status = action.payload;
    },
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
