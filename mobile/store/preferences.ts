import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const themeChoices = ["system", "light", "dark"] as const;

/** What belongs to the device and outlives a sign-out. */
export interface Preferences {
  theme: (typeof themeChoices)[number];
  /** Chosen on the sign-in screen; null follows the device. */
  signInLanguage: string | null;
  /** Typed on a phone; the web app uses the server that served it. */
  serverUrl: string | null;
}

const initialState: Preferences = { theme: "system", signInLanguage: null, serverUrl: null };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
