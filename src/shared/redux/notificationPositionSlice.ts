import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

interface NotificationPositionState {
  /** Null in a new session, which starts after the merchant's existing notifications. */
  lastSequenceNumber: number | null;
}

const initialState: NotificationPositionState = { lastSequenceNumber: null };

export const notificationPositionSlice = createSlice({
  name: 'notificationPosition',
  initialState,
  reducers: {
    notificationPositionUpdated(state, action: PayloadAction<number | null>) {
      state.lastSequenceNumber = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { notificationPositionUpdated } = notificationPositionSlice.actions;
