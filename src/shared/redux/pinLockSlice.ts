import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

interface PinLockState {
  /** Only draws the countdown. The server counts wrong PINs and enforces the lock. */
  lockedUntil: string | null;
}

const initialState: PinLockState = { lockedUntil: null };

export const pinLockSlice = createSlice({
  name: 'pinLock',
  initialState,
  reducers: {
    pinLockUpdated(state, action: PayloadAction<string | null>) {
      state.lockedUntil = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { pinLockUpdated } = pinLockSlice.actions;
