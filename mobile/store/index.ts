import {
  combineSlices,
  configureStore,
  type Reducer,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { serverApi } from "@/services/api-queries";
import { directorySlice } from "./directory";
import { preferencesSlice } from "./preferences";
import { isSessionOver, sessionSlice } from "./session";

const slices = combineSlices(sessionSlice, preferencesSlice, directorySlice, serverApi);

export type RootState = ReturnType<typeof slices>;

/** When a session is over, only the device's preferences stay. */
function reducer(state: Partial<RootState> | undefined, action: UnknownAction): RootState {
  return slices(isSessionOver(action) ? { preferences: state?.preferences } : state, action);
}

const configure = (preloadedState?: Partial<RootState>) =>
  configureStore({
    reducer: reducer as Reducer<RootState, UnknownAction, Partial<RootState>>,
    preloadedState,
    middleware: (defaults) => defaults().concat(serverApi.middleware),
  });

export type AppStore = ReturnType<typeof configure>;
export type AppDispatch = AppStore["dispatch"];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;

export function createStore(preloadedState?: Partial<RootState>): AppStore {
  return configure(preloadedState);
}
