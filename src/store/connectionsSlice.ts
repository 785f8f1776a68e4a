import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSessionEnd } from './sessionSlice';

export type Provider = 'healthStore' | 'strava';

/** `awaitingData` is a connection whose store hides whether access is allowed. */
export type ConnectionStatus =
  'connected' | 'awaitingData' | 'denied' | 'error' | 'disconnected';

export type SyncFailure =
  | 'healthStoreUnreadable'
  | 'serverUnreachable'
  | 'stravaRateLimited'
  | 'stravaUnavailable';

/** A provider's state on this phone. */
export interface Connection {
  status: ConnectionStatus;
  /** Epoch milliseconds of the last complete sync. */
  lastSyncAt: number | null;
  /** Why the latest sync did not complete. */
  failure: SyncFailure | null;
  /** The server's reasons for the items that the latest sync skipped. */
  skipMessages: string[];
}

export type Connections = Record<Provider, Connection>;

export const NO_CONNECTION: Connection = {
  status: 'disconnected',
  lastSyncAt: null,
  failure: null,
  skipMessages: [],
};

interface ConnectionsState {
  byProvider: Connections;
  syncingProvider: Provider | null;
}

const initialState: ConnectionsState = {
  byProvider: { healthStore: NO_CONNECTION, strava: NO_CONNECTION },
  syncingProvider: null,
};

export function isConnected({ status }: Connection): boolean {
  return status === 'connected' || status === 'awaitingData';
}

export const connectionsSlice = createSlice({
  name: 'connections',
  initialState,
  reducers: {
    connectionsRestored(state, action: PayloadAction<Connections>) {
      state.byProvider = action.payload;
    },
    connectionChanged(
      state,
      action: PayloadAction<{ provider: Provider } & Partial<Connection>>,
    ) {
      const { provider, ...changes } = action.payload;
      Object.assign(state.byProvider[provider], changes);
    },
    syncingProviderChanged(state, action: PayloadAction<Provider | null>) {
      state.syncingProvider = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSessionEnd, () => initialState),
  selectors: {
    selectConnections: state => state.byProvider,
    selectSyncingProvider: state => state.syncingProvider,
  },
});

export const {
  connectionChanged,
  connectionsRestored,
  syncingProviderChanged,
} = connectionsSlice.actions;

export const { selectConnections, selectSyncingProvider } =
  connectionsSlice.selectors;
