import type { TestClient } from "../../server/__tests__/support";
import type { TestDevice } from "./device";

const mayDiffer = [
  // A translation raises it, but is sent only to that language's readers.
  "version",
  // The app counts on from it.
  "countedThrough",
  // A colleague's change of role is not sent to the whole channel, so this waits for the next catch-up.
  "memberCount",
];
const comparable = (value: unknown) =>
  JSON.parse(JSON.stringify(value, (key, part) => (mayDiffer.includes(key) ? undefined : part)));

const byId = (items: { id: string }[]) => Object.fromEntries(items.map((item) => [item.id, item]));

/** Oldest first. */
export async function wholeHistory(user: TestClient, channelId: string): Promise<any[]> {
  const messages = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await user.get(`/channels/${channelId}/messages?limit=200${cursor && `&cursor=${cursor}`}`);
    messages.push(...page.items);
    cursor = page.nextCursor;
  }
  return messages.reverse();
}

/** Texts written by tests carry a mark like this, so that any trace of one can be found. */
export const markPattern = /zq\d+x/g;

/** The device holds what a fresh fetch gives, and no text that its user could not fetch now or did not write. */
export async function expectFreshState(device: TestDevice, user: TestClient) {
  const channels = (await user.get("/channels?limit=200")).items;
  const histories = new Map<string, any[]>();
  for (const { id } of channels) histories.set(id, await wholeHistory(user, id));
  const summary = await user.get("/notifications/summary");
  const me = await user.get("/me");
  const { state } = device;

  expect(state.outbox.entries.filter((entry: any) => entry.status === "queued")).toEqual([]);
  expect(state.channels.pendingReads).toEqual({});
  expect(state.session.user.language).toBe(me.language);
  expect(comparable(state.channels.byId)).toEqual(comparable(byId(channels)));
  expect(state.notifications.unread.map(({ id }: any) => id).sort()).toEqual(
    summary.unread.map(({ id }: any) => id).sort(),
  );

  for (const windows of [state.messages.conversations, state.messages.excerpts]) {
    for (const [channelId, window] of Object.entries<any>(windows)) {
      const history = histories.get(channelId);
      expect(history).toBeDefined();
      const start = window.hasOlder ? history!.findIndex(({ id }) => id === window.ids[0]) : 0;
      const expected = history!.slice(start, window.newerCursor ? start + window.ids.length : undefined);
      expect(comparable(window.ids.map((id: string) => window.byId[id]))).toEqual(comparable(expected));
      expect(Object.keys(window.byId)).toHaveLength(window.ids.length);
    }
  }

  const allowed = new Set(JSON.stringify([[...histories], state.outbox]).match(markPattern));
  const leaks = [...Object.entries(state), ...device.storage].flatMap(([place, held]) =>
    (JSON.stringify(held).match(markPattern) ?? [])
      .filter((mark) => !allowed.has(mark))
      .map((mark) => `${mark} in ${place}`),
  );
  expect(leaks).toEqual([]);
}
