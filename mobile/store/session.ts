import type { User } from "@business-messaging/contract";
import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

export interface Session {
  user: User;
  method: "password" | "code" | "setup";
}

export interface SessionState {
  status: "restoring" | "signedOut" | "ended" | "signedIn";
  user: User | null;
  method: Session["method"] | null;
}

const initialState: SessionState = { status: "restoring", user: null, method: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    /** After a sign-in, and at start-up when the device holds a session. */
    signedIn: (_state, { payload }: PayloadAction<Session>): SessionState => ({
      status: "signedIn",
      ...payload,
    }),
    /** The device held no session at start-up. Nothing is to be cleared. */
    noSessionFound: (): SessionState => ({ ...initialState, status: "signedOut" }),
    /** The member chose to leave: everything of theirs is to be cleared from the device. */
    signedOut: (): SessionState => ({ ...initialState, status: "signedOut" }),
    /** The server refused the token: the outbox is to be kept for the same member. */
    sessionEnded: (): SessionState => ({ ...initialState, status: "ended" }),
    userUpdated: (state, { payload }: PayloadAction<User>) => {
      if (state.user?.id === payload.id) state.user = payload;
    },
    passwordChosen: (state) => {
      if (state.user) state.user.hasPassword = true;
      state.method = "password";
    },
  },
});

export const { signedIn, noSessionFound, signedOut, sessionEnded, userUpdated, passwordChosen } =
  sessionSlice.actions;

export const isSessionOver = isAnyOf(signedOut, sessionEnded);
