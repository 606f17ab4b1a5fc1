import type { SignedIn } from "@business-messaging/contract";
import { apiSettings, configureApi } from "@/services/api";
import { logOut, putPassword, updateMe } from "@/services/auth";
import type { AppThunk } from "@/store";
import { syncRequested } from "@/store/connection";
import {
  passwordChosen,
  sessionEnded,
  signedIn,
  signedOut,
  userUpdated,
  type Session,
} from "@/store/session";
import { loadAccount } from "@/store/synchronize";
import { writeToken } from "./token-storage";

/** Fetches the member's own record and the organization's structure. Offline, the cached ones stay. */
export function refreshAccount(): AppThunk<Promise<void>> {
  return (dispatch) => dispatch(loadAccount).catch(() => undefined);
}

export function startSession({ token, user }: SignedIn, method: Session["method"]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await writeToken(token);
    configureApi({ token });
    dispatch(signedIn({ user, method }));
  };
}

/** For when the server refuses the token, over HTTP or the socket. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (!apiSettings().token) return;
    configureApi({ token: null });
    dispatch(sessionEnded());
    await writeToken(null);
  };
}

/** Leaves at once, online or not: the device forgets the token even if the server cannot be told. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { token } = apiSettings();
    configureApi({ token: null });
    dispatch(signedOut());
    await writeToken(null);
    if (token) await logOut(token).catch(() => undefined);
  };
}

export function changeMyLanguage(language: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(userUpdated(await updateMe({ language })));
    dispatch(syncRequested());
  };
}

export function changeMyPassword(request: {
  currentPassword?: string;
  password: string;
}): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await putPassword(request);
    dispatch(passwordChosen());
  };
}
