import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { restoreDevice } from "@/core/auth/restore";
import { readToken, writeToken } from "@/core/auth/token-storage";
import { api, configureApi } from "@/services/api";
import { createStore } from "@/store";
import { answerWith } from "@/testing/answers";
import { renderWithStore, sampleUser } from "@/testing/render";
import { RootNavigator } from "../RootNavigator";

// The other areas have their own tests, and would open a socket.
jest.mock("../(app)/chats/area", () => ({
  chatsArea: {
    tab: "Chats",
    screens: {
      Chats: {
        component: function Chats() {
          return null;
        },
        path: "chats",
      },
    },
  },
}));
jest.mock("../(app)/admin/area", () => ({ adminArea: { screens: {} } }));
jest.mock("../(app)/depot/area", () => ({ depotArea: { screens: {} } }));
jest.mock("../(app)/tickets/area", () => ({ ticketsArea: { screens: {} } }));
jest.mock("../(app)/notifications/area", () => ({ notificationsArea: { screens: {} } }));

let mockUnsentCount = 0;
jest.mock("@/core/outbox/useUnsentCount", () => ({ useUnsentCount: () => mockUnsentCount }));
afterEach(() => (mockUnsentCount = 0));

const account = { "GET /me": [200, sampleUser] };
const press = (name: string | RegExp, role = "button") =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function launch({ serverUrl = "https://chat.example.com", user = null } = {}) {
  await AsyncStorage.setItem("device.preferences", JSON.stringify({ serverUrl }));
  if (user) {
    await writeToken("kept-token");
    await AsyncStorage.setItem("device.session", JSON.stringify({ user, method: "password" }));
  }
  const store = createStore();
  await restoreDevice(store);
  await renderWithStore(<RootNavigator />, store);
  await screen.findAllByRole("heading");
}

async function signIn() {
  await type("E-mail address", " Tom@Example.com ");
  await type("Password", "correct horse");
  await press("Sign in");
}

test("a new phone asks for its server, signs in there and keeps the token in the keychain only", async () => {
  await launch({ serverUrl: null });
  await type("Server address", "chat.example.com");
  await press("Continue");
  expect(screen.getByRole("alert")).toHaveTextContent(/cannot be reached/);

  const requests = answerWith({
    ...account,
    "GET /health": [200],
    "POST /auth/login": [200, { token: "new-token", user: sampleUser }],
  });
  await press("Continue");
  await signIn();

  expect(await screen.findByRole("tab", { name: "Chats" })).toBeOnTheScreen();
  expect(requests[1]).toMatchObject({
    body: { email: "tom@example.com" },
    config: { baseURL: "https://chat.example.com" },
  });
  await api.get("/me");
  expect(requests[2].config.headers.Authorization).toBe("Bearer new-token");
  expect(await readToken()).toBe("new-token");
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    "new-token",
  );
});

test("each refusal of a sign-in is named, and what was typed stays", async () => {
  const unlockAt = new Date(new Date().setHours(15, 5)).toISOString();
  await launch();
  for (const [answer, words] of [
    [[401, { code: "wrong_credentials" }], /password is wrong/],
    [[403, { code: "account_deactivated" }], /deactivated/],
    [[423, { code: "account_locked", unlockAt }], /locked until 3:05 PM/],
    [[502, "Bad gateway"], /cannot be reached/],
  ]) {
    answerWith({ "POST /auth/login": answer });
    await signIn();
    expect(screen.getByRole("alert")).toHaveTextContent(words);
    expect(screen.getByLabelText("Password")).toHaveDisplayValue("correct horse");
  }
});

test("a kept session opens with no server, and ends when the server refuses its token", async () => {
  await launch({ user: sampleUser });
  await press("Profile", "tab");
  expect(screen.getByText("Tom Reed")).toBeOnTheScreen();

  answerWith({ "GET /me": [401, { code: "signed_out" }] });
  await act(() => api.get("/me").catch(() => undefined));
  expect(await screen.findByText(/session has ended/)).toBeOnTheScreen();
  expect(await readToken()).toBeNull();
});

test("a refusal of an earlier token leaves the present session alone", async () => {
  const onSessionEnded = jest.fn();
  configureApi({ token: "earlier", onSessionEnded });
  answerWith({
    "GET /me": () => {
      configureApi({ token: "present" });
      return [401, { code: "signed_out" }];
    },
  });
  await expect(api.get("/me")).rejects.toMatchObject({ code: "signed_out" });
  expect(onSessionEnded).not.toHaveBeenCalled();
});

test("signing out warns of unsent messages, then forgets the member even offline", async () => {
  mockUnsentCount = 2;
  await launch({ user: sampleUser });
  await press("Profile", "tab");
  await press("Sign out");
  expect(screen.getByText(/2 messages have not been sent/)).toBeOnTheScreen();
  await press("Cancel");
  expect(await readToken()).toBe("kept-token");

  await press("Sign out");
  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1)));
  expect(await screen.findByLabelText("E-mail address")).toBeOnTheScreen();
  expect(await readToken()).toBeNull();
  await waitFor(async () => expect(await AsyncStorage.getItem("device.session")).toBeNull());
});

test("choosing Arabic turns the layout round at once", async () => {
  await launch();
  const directions = () =>
    JSON.stringify(screen.toJSON(), (key, value) => (key.startsWith("_") ? undefined : value)).match(
      /"direction":"\w+"/g,
    );
  expect(new Set(directions())).toEqual(new Set(['"direction":"ltr"']));
  await press("Language: English");
  await press("العربية", "radio");
  expect(new Set(directions())).toEqual(new Set(['"direction":"rtl"']));
});
