import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { connectionsSlice } from './connectionsSlice';
import { entryQueueSlice } from './entryQueueSlice';
import { onboardingSlice } from './onboardingSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

const reducer = combineSlices(
  connectionsSlice,
  entryQueueSlice,
  onboardingSlice,
  preferencesSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(): AppStore {
  return configureStore({ reducer });
}
