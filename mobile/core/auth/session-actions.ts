import type { SignedIn } from "@business-messaging/contract";
import { apiSettings, configureApi } from "@/services/api";
import { refetchServerData } from "@/services/api-queries";
import { fetchMe, logOut, putPassword, updateMe } from "@/services/auth";
import { fetchDirectory } from "@/services/directory";
import type { AppThunk } from "@/store";
import { directoryLoaded } from "@/store/directory";
import {
  passwordChosen,
  sessionEnded,
  signedIn,
  signedOut,
  userUpdated,
  type Session,
} from "@/store/session";
import { writeToken } from "./token-storage";

let refreshCount = 0;

/** Fetches the member's own record and the organization's structure. Offline, the cached ones stay. */
export function refreshAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { token } = apiSettings();
    const refresh = ++refreshCount;
    const answers = await Promise.all([fetchMe(), fetchDirectory()]).catch(() => null);
    if (!answers || token !== apiSettings().token || refresh !== refreshCount) return;
    const [user, directory] = answers;
    // Two browser tabs can leave one member's token beside another's cached record.
    if (user.id !== getState().session.user?.id) return dispatch(endSession());
    const languageChanged = user.language !== getState().session.user?.language;
    dispatch(userUpdated(user));
    dispatch(directoryLoaded(directory));
    if (languageChanged) dispatch(refetchServerData());
  };
}

export function startSession({ token, user }: SignedIn, method: Session["method"]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await writeToken(token);
    configureApi({ token });
    dispatch(signedIn({ user, method }));
    void dispatch(refreshAccount());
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
    dispatch(refetchServerData());
    await dispatch(refreshAccount());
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
