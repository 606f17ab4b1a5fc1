import { defaultNotificationSettings, notificationKinds } from "@business-messaging/contract";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { watchNetwork } from "@/core/connection/device-signals";
import { wordAnnouncement } from "@/core/notifications/wording";
import { announcementsQueued, bannerRaised } from "@/store/banner";
import { connectionChanged } from "@/store/connection";
import { settingsSaved } from "@/store/notifications";
import { signedOut } from "@/store/session";
import { answerWith } from "@/testing/answers";
import { renderScreen } from "@/testing/render";
import { NotificationBanner } from "../NotificationBanner";
import { NotificationSettingsScreen } from "../NotificationSettingsScreen";

const system = jest.mocked(Notifications);
const setPermission = (granted: boolean) =>
  system.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: true } as never);

const direct = {
  id: "n1",
  kind: "message.direct" as const,
  createdAt: "2027-01-06T09:00:00.000Z",
  actorName: "Ines",
  channelId: "c1",
  values: {},
  preview: {
    body: "Hola",
    sourceLang: "es",
    translations: { en: "Hello" },
    translationState: "done" as const,
  },
};

async function announceInBackground() {
  const { store } = await renderScreen(<NotificationBanner />);
  await act(async () => {
    store.dispatch(connectionChanged({ inForeground: false }));
    store.dispatch(announcementsQueued({ announcements: [direct], raced: [] }));
    store.dispatch(bannerRaised());
  });
  return store;
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(false);
});

test("permission is asked after the first sign-in only, and a device that has it is registered", async () => {
  const requests = answerWith({ "POST /notifications/register": [204] });
  await renderScreen(<NotificationBanner />);
  await waitFor(() => expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1));
  expect(requests).toEqual([]);

  await renderScreen(<NotificationBanner />);
  setPermission(true);
  await renderScreen(<NotificationBanner />);
  await waitFor(() =>
    expect(requests).toMatchObject([{ body: { token: expect.stringMatching(/^local:/) } }]),
  );
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("in the background the system announces it, and the app does not do so again", async () => {
  setPermission(true);
  const store = await announceInBackground();
  expect(system.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: "Message from Ines", body: "Hello" } }],
  ]);
  act(() => void store.dispatch(connectionChanged({ inForeground: true })));
  expect(screen.queryByText("Hello")).toBeNull();
  await waitFor(() => expect(store.getState().banner.shown).toEqual([]));
});

test("signing out takes the notification off the lock screen", async () => {
  setPermission(true);
  const store = await announceInBackground();
  expect(system.dismissAllNotificationsAsync).not.toHaveBeenCalled();
  await act(async () => void store.dispatch(signedOut()));
  expect(system.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("with permission refused, the banner waits inside the app", async () => {
  const store = await announceInBackground();
  await act(async () => void store.dispatch(connectionChanged({ inForeground: true })));
  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(screen.getByText("Hello")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Dismiss" }));
  expect(screen.queryByText("Hello")).toBeNull();
});

test("every kind has words of its own, and one from a newer server still has some", async () => {
  const { store } = await renderScreen(<></>);
  const titles = [...notificationKinds, "shift.swapped"].map(
    (kind) =>
      wordAnnouncement(store.getState(), { ...direct, kind: kind as never, values: { number: 7 } }).title,
  );
  expect(new Set(titles).size).toBe(titles.length);
  expect(titles.join()).not.toMatch(/{{|lines\.|undefined/);
});

test("a setting that the server did not take moves back, and the member is told", async () => {
  await renderScreen(<NotificationSettingsScreen />, {
    actions: [settingsSaved(defaultNotificationSettings)],
  });
  fireEvent.press(screen.getByRole("switch", { name: "Mentions" }));
  expect(screen.getByRole("switch", { name: "Mentions" })).not.toBeChecked();
  expect(await screen.findByText(/server cannot be reached/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole("switch", { name: "Mentions" })).toBeChecked());
});

test("the network is probed only at the company's own server", () => {
  watchNetwork("https://chat.example.com", () => {});
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: "https://chat.example.com/health" }),
  );
});
