import fc from "fast-check";
import { defaultNotificationSettings, isQuietTime, mayAnnounce, notificationTopics } from "../notifications";

const quiet = (start: string, end: string) => ({
  ...defaultNotificationSettings,
  quietHours: { start, end },
});
const asTime = (minutes: number) => new Date(minutes * 60_000).toISOString().slice(11, 16);

test.each([
  ["2027-01-06T03:59:00Z", false],
  ["2027-01-06T04:00:00Z", true],
  ["2027-01-06T06:00:00Z", true],
  ["2027-01-06T12:29:00Z", true],
  ["2027-01-06T12:30:00Z", false],
  // Summer time moves it an hour.
  ["2027-07-06T03:00:00Z", true],
  ["2027-07-06T11:30:00Z", false],
])("22:00 to 06:30 in Chicago at %s is quiet: %s", (time, expected) => {
  expect(isQuietTime(quiet("22:00", "06:30"), Date.parse(time), "America/Chicago")).toBe(expected);
});

test("quiet hours cover the minutes from their start up to their end, across midnight too", () => {
  const minute = fc.nat(1439);
  fc.assert(
    fc.property(minute, minute, minute, (start, end, now) => {
      const sinceStart = (time: number) => (time - start + 1440) % 1440;
      expect(isQuietTime(quiet(asTime(start), asTime(end)), now * 60_000, "UTC")).toBe(
        sinceStart(now) < sinceStart(end),
      );
    }),
    { seed: 6, numRuns: 500 },
  );
});

test("a switch silences its own kinds only, and word of a changed sign-in has none", () => {
  const settings = {
    ...defaultNotificationSettings,
    mutedTopics: ["followUps" as const],
    mutedChannelIds: ["bar"],
  };
  expect(mayAnnounce(settings, { kind: "ticket.escalated" }, 0, "UTC")).toBe(false);
  expect(mayAnnounce(settings, { kind: "ticket.reply" }, 0, "UTC")).toBe(true);
  expect(mayAnnounce(settings, { kind: "message.mention", channelId: "bar" }, 0, "UTC")).toBe(false);
  expect(
    mayAnnounce(
      { ...settings, mutedTopics: [...notificationTopics] },
      { kind: "account.password_set" },
      0,
      "UTC",
    ),
  ).toBe(true);
});
