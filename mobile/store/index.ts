import {
  combineSlices,
  configureStore,
  createAction,
  createListenerMiddleware,
  type Reducer,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { refetchServerData, serverApi } from "@/services/api-queries";
import { bannerSlice } from "./banner";
import { cartSlice, listenForCart } from "./cart";
import { channelsSlice } from "./channels";
import { connectionSlice } from "./connection";
import { directorySlice } from "./directory";
import { draftsSlice } from "./drafts";
import { caughtUp } from "./events";
import { messagesSlice } from "./messages";
import { notificationsSlice } from "./notifications";
import { outboxSlice } from "./outbox";
import { preferencesSlice } from "./preferences";
import { rowsSlice } from "./rows";
import { isSessionOver, sessionSlice } from "./session";
import { listenForTickets, ticketsSlice } from "./tickets";

const slices = combineSlices(
  sessionSlice,
  preferencesSlice,
  connectionSlice,
  directorySlice,
  channelsSlice,
  messagesSlice,
  draftsSlice,
  outboxSlice,
  rowsSlice,
  notificationsSlice,
  bannerSlice,
  ticketsSlice,
  cartSlice,
  serverApi,
);

export type RootState = ReturnType<typeof slices>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
export type StartListening = TypedStartListening<RootState, ThunkDispatch<RootState, unknown, UnknownAction>>;

/** Puts whole slices back as the device kept them. */
export const cacheRestored = createAction<Partial<RootState>>("store/cacheRestored");

function reducer(state: Partial<RootState> | undefined, action: UnknownAction): RootState {
  // When a session is over, only the device's preferences stay.
  if (isSessionOver(action)) return slices({ preferences: state?.preferences }, action);
  return slices(cacheRestored.match(action) ? { ...state, ...action.payload } : state, action);
}

function createListeners() {
  const listeners = createListenerMiddleware();
  const listen = listeners.startListening as StartListening;
  listen({ actionCreator: caughtUp, effect: (_action, { dispatch }) => void dispatch(refetchServerData()) });
  listenForTickets(listen);
  listenForCart(listen);
  return listeners.middleware;
}

const configure = (preloadedState?: Partial<RootState>) =>
  configureStore({
    reducer: reducer as Reducer<RootState, UnknownAction, Partial<RootState>>,
    preloadedState,
    // The development checks walk the whole state on each action, which a long conversation makes too slow to type in.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false })
        .prepend(createListeners())
        .concat(serverApi.middleware),
  });

export type AppStore = ReturnType<typeof configure>;
export type AppDispatch = AppStore["dispatch"];

export function createStore(preloadedState?: Partial<RootState>): AppStore {
  return configure(preloadedState);
}
