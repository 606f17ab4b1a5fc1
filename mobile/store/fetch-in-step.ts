import { baseLanguage, type ServerFrame } from "@business-messaging/contract";
import { addListener } from "@reduxjs/toolkit";
import { ApiError, apiSettings } from "@/services/api";
import type { AppThunk, RootState } from ".";
import { syncRequested } from "./connection";
import { frameReceived, type Fetched } from "./events";

export const selectReaderLanguage = (state: RootState): string =>
  baseLanguage(state.session.user?.language ?? "");

/** Rejects if the session ended meanwhile, so that a late answer never reaches the next person's store. */
export async function inSession<Answer>(request: () => Promise<Answer>): Promise<Answer> {
  const { token } = apiSettings();
  const answer = await request();
  if (token !== apiSettings().token) throw new ApiError({ code: "signed_out", status: 401 });
  return answer;
}

/**
 * Fetches something that frames also change, and gives the frames that raced it, to be applied on top. It asks again if
 * the socket reconnected meanwhile, as frames may then be missing, or if the reader's language changed.
 */
export function fetchInStep<Answer>(request: () => Promise<Answer>): AppThunk<Promise<Fetched<Answer>>> {
  return async (dispatch, getState) => {
    for (;;) {
      const { epoch } = getState().connection;
      const language = selectReaderLanguage(getState());
      const raced: ServerFrame[] = [];
      const stopListening = dispatch(
        addListener({ actionCreator: frameReceived, effect: ({ payload }) => void raced.push(payload) }),
      ) as unknown as () => void;
      try {
        const answer = await inSession(request);
        const state = getState();
        if (epoch === state.connection.epoch && language === selectReaderLanguage(state))
          return { answer, raced, language, readerId: state.session.user?.id ?? "" };
      } finally {
        stopListening();
      }
    }
  };
}

/** For messages, which are kept: the server says what language it read them in, and may know of a change before the app. */
export function fetchMessagesInStep<Answer extends { language: string }>(
  request: () => Promise<Answer>,
): AppThunk<Promise<Fetched<Answer>>> {
  return async (dispatch) => {
    const fetched = await dispatch(fetchInStep(request));
    const { language } = fetched.answer;
    if (language !== fetched.language) dispatch(syncRequested());
    return { ...fetched, language };
  };
}
