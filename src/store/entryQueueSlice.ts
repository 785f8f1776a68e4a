import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Metric } from '../lib/challengeKinds';
import { isSessionEnd } from './sessionSlice';

export interface EntryDraft {
  challengeId: string;
  challengeTitle: string;
  date: string;
  value: number;
  /** The unit of `value`. Absent from removals, and from entries that the first release stored. */
  metric?: Metric;
}

export interface QueuedEntry extends EntryDraft {
  clientId: string;
  recordedAt: string;
}

/** An entry that the server refused, kept until the member has seen why. */
export interface RefusedEntry extends QueuedEntry {
  message: string;
}

export interface EntryQueueState {
  pendingEntries: QueuedEntry[];
  refusedEntries: RefusedEntry[];
}

const initialState: EntryQueueState = {
  pendingEntries: [],
  refusedEntries: [],
};

export const entryQueueSlice = createSlice({
  name: 'entryQueue',
  initialState,
  reducers: {
    entryQueueRestored: (_, action: PayloadAction<EntryQueueState>) =>
      action.payload,

    /** Replaces any pending entry for the same challenge and date. */
    entryQueued(state, { payload: entry }: PayloadAction<QueuedEntry>) {
      state.pendingEntries = [
        ...state.pendingEntries.filter(
          ({ challengeId, date }) =>
            challengeId !== entry.challengeId || date !== entry.date,
        ),
        entry,
      ];
    },

    entryDequeued(state, action: PayloadAction<{ clientId: string }>) {
      state.pendingEntries = state.pendingEntries.filter(
        entry => entry.clientId !== action.payload.clientId,
      );
    },

    refusalRecorded(state, action: PayloadAction<RefusedEntry>) {
      state.refusedEntries.push(action.payload);
    },

    refusalDismissed(state, action: PayloadAction<{ clientId: string }>) {
      state.refusedEntries = state.refusedEntries.filter(
        entry => entry.clientId !== action.payload.clientId,
      );
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSessionEnd, () => initialState),
  selectors: {
    selectPendingEntries: state => state.pendingEntries,
    selectPendingEntryCount: state => state.pendingEntries.length,
    selectRefusedEntries: state => state.refusedEntries,
  },
});

export const {
  entryDequeued,
  entryQueued,
  entryQueueRestored,
  refusalDismissed,
  refusalRecorded,
} = entryQueueSlice.actions;

export const {
  selectPendingEntries,
  selectPendingEntryCount,
  selectRefusedEntries,
} = entryQueueSlice.selectors;
