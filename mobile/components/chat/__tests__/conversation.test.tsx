import type { Channel, Message, ServerFrame } from "@business-messaging/contract";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { ComponentProps } from "react";
import { AccessibilityInfo, Linking, Text } from "react-native";
import { ApiError } from "@/services/api";
import { channelsFetched } from "@/store/channels";
import { draftChanged } from "@/store/drafts";
import { frameReceived, pageFetched } from "@/store/events";
import { entryChanged } from "@/store/outbox";
import { answerWith } from "@/testing/answers";
import { renderScreen, sampleUser } from "@/testing/render";
import { Conversation } from "..";
import { ChannelList } from "../channels/ChannelList";
import * as bubbles from "../message/MessageBubble";
import * as outgoing from "../message/OutgoingBubble";

const fetched = { raced: [], readerId: sampleUser.id, language: "en" };
const roles = [
  { id: "member", orgId: "org", name: "Team Member", localName: "Team Member", rank: 1 },
  { id: "leader", orgId: "org", name: "Leader", localName: "Leader", rank: 2 },
  { id: "director", orgId: "org", name: "Director", localName: "Director", rank: 3 },
];

const channel: Channel = {
  id: "kitchen",
  orgId: "org",
  name: "Kitchen",
  localName: "Kitchen",
  kind: "role",
  audienceRoleIds: ["member"],
  audienceLocationIds: [],
  memberIds: [],
  memberCount: 3,
  awaitingConfirmation: [],
  lastMessage: null,
  lastReadAt: null,
  unreadCount: 0,
  countedThrough: null,
};

function message(number: number, fields: Partial<Message> = {}): Message {
  return {
    id: `m${number}`,
    clientId: `c${number}`,
    channelId: channel.id,
    senderId: "ines",
    senderName: "Ines",
    kind: "text",
    status: "sent",
    createdAt: new Date(Date.UTC(2026, 5, 1, 12, 0, number)).toISOString(),
    version: number,
    body: `Mensaje ${number}`,
    sourceLang: "es",
    translations: { en: `Message ${number}` },
    translationState: "done",
    ...fields,
  };
}

async function open(
  messages: Message[],
  props: Partial<ComponentProps<typeof Conversation>> = {},
  user = {},
) {
  const page = { items: [...messages].reverse(), nextCursor: null, newerCursor: null };
  const { store } = await renderScreen(<Conversation channelId={channel.id} {...props} />, {
    user: { roleIds: ["member"], ...user },
    directory: { roles },
    actions: [
      channelsFetched({ ...fetched, answer: [channel] }),
      pageFetched({ ...fetched, channelId: channel.id, place: "latest", answer: page }),
    ],
  });
  const receive = (frame: ServerFrame) => act(() => void store.dispatch(frameReceived(frame, sampleUser.id)));
  return { store, receive, outbox: () => store.getState().outbox.entries };
}

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole("button", { name }));
const type = (text: string) => fireEvent.changeText(screen.getByLabelText("Message"), text);

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllTimers();
  jest.useRealTimers();
});

test("only the changed row is drawn again for a message, a translation or a toggle, and none for typing", async () => {
  const drawn = jest.spyOn(bubbles, "MessageBubble");
  const { receive } = await open([1, 2, 3, 4].map((number) => message(number)));
  const redrawn = () => [...new Set(drawn.mock.calls.splice(0).map(([props]) => props.message.id))];
  expect(redrawn().sort()).toEqual(["m1", "m2", "m3", "m4"]);

  receive({ type: "message.new", message: message(5, { translations: {}, translationState: "pending" }) });
  expect(screen.getByText("Translating")).toBeTruthy();
  expect(redrawn()).toEqual(["m5"]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("New message from Ines");

  receive({ type: "message.updated", message: message(5, { version: 6 }) });
  expect(screen.getByText("Message 5")).toBeTruthy();
  expect(redrawn()).toEqual(["m5"]);

  type("On it");
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(redrawn()).toEqual([]);
});

test("sending changes the store once, and neither it nor the acknowledgement draws a row again", async () => {
  const drawn = jest.spyOn(bubbles, "MessageBubble");
  const drawnOutgoing = jest.spyOn(outgoing, "OutgoingBubble");
  const { store, outbox } = await open([1, 2].map((number) => message(number)));
  type("On it");
  drawn.mockClear();
  const onChange = jest.fn();
  store.subscribe(onChange);

  press("Send");
  expect(onChange).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  act(() => void store.dispatch(entryChanged({ clientId: outbox()[0]!.clientId, status: "sent" })));
  expect(drawnOutgoing).toHaveBeenCalledTimes(1);
  expect(drawn).not.toHaveBeenCalled();
});

test("each kind of message says what it is", async () => {
  await open([
    message(1, { rough: true }),
    message(2, { translations: {}, translationState: "unavailable" }),
    message(3, { senderId: sampleUser.id }),
    message(4, { internal: true }),
    message(5, { body: "", translations: {}, deletedAt: "2026-06-01T13:00:00.000Z" }),
    message(6, {
      kind: "celebration",
      celebration: { recipientId: "lea", recipientName: "Lea", amount: 20 },
    }),
    message(7, { kind: "system", system: { code: "from_a_newer_server", values: {} } }),
    message(8, { body: "صباح الخير", translations: {}, translationState: "pending" }),
  ]);
  const expected = [
    "Rough translation",
    "Mensaje 2",
    "Translation unavailable",
    "Mensaje 3",
    "Internal note",
    "This message was deleted",
    "Ines celebrates Lea",
    "+20 coins",
    /^Something was updated/,
  ];
  for (const text of expected) expect(screen.getByText(text)).toBeTruthy();
  expect(screen.getByText("صباح الخير")).toHaveStyle({ writingDirection: "rtl" });
});

test("a link opens outside the app, and holding a message offers its actions", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const { outbox } = await open([message(1, { translations: { en: "See example.com/rota" } })]);
  fireEvent.press(screen.getByText("example.com/rota"));
  expect(openURL).toHaveBeenCalledWith("https://example.com/rota");

  fireEvent(screen.getByText("See example.com/rota"), "longPress");
  expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
  await act(async () => press("Reply"));
  expect(screen.getByText("Replying to Ines")).toBeTruthy();
  press("Thank you");
  expect(outbox()).toMatchObject([{ body: "Thank you", replyToId: "m1" }]);
});

test("a refused message shows why, and goes back to the composer without overwriting a draft unasked", async () => {
  const { store, outbox } = await open([]);
  type("  Running late  ");
  press("Send");
  expect(screen.getByTestId("queued")).toBeTruthy();
  act(
    () =>
      void store.dispatch(
        entryChanged({
          clientId: outbox()[0]!.clientId,
          status: "failed",
          failure: { code: "recipient_deactivated", status: 409 },
        }),
      ),
  );
  expect(screen.getByText("This person's account is deactivated.")).toBeTruthy();

  type("Something else");
  await act(async () => press("Edit"));
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Something else");
  await act(async () => press("Replace"));
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Running late");
  expect(outbox()).toEqual([]);
});

test("a leader may not pick only roles above their own, and can still target while offline", async () => {
  const { outbox } = await open([], {}, { roleIds: ["leader"] });
  press("Target roles");
  expect(screen.getByRole("checkbox", { name: /Director/ })).toBeDisabled();
  fireEvent.press(screen.getByRole("checkbox", { name: /Team Member/ }));
  await waitFor(() =>
    expect(screen.getAllByText("The recipients are counted once you are back online")).not.toHaveLength(0),
  );
  press("Done");
  type("Aprons on");
  press("Send");
  expect(outbox()).toMatchObject([{ body: "Aprons on", targetRoleIds: ["member"] }]);
  expect(screen.getByRole("button", { name: "Target roles" })).toBeTruthy();
});

test("a composer with its own way of sending keeps its own draft, and the text when that fails", async () => {
  const onSend = jest
    .fn()
    .mockRejectedValueOnce(new ApiError({ code: "unreachable", status: 0 }))
    .mockResolvedValue(undefined);
  const { store, outbox } = await open([], { composer: { onSend, draftId: "note" } });
  act(() => void store.dispatch(draftChanged({ channelId: channel.id, body: "For the requester" })));
  type("Check the warranty");
  await act(async () => press("Send"));
  expect(screen.getByText(/The server cannot be reached/)).toBeTruthy();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Check the warranty");

  await act(async () => press("Send"));
  expect(onSend).toHaveBeenLastCalledWith("Check the warranty");
  expect(store.getState().drafts).toEqual({ [channel.id]: { body: "For the requester" } });
  expect(outbox()).toEqual([]);
});

test("a footer replaces the composer, and leaves only the actions that change nothing", async () => {
  await open([message(1, { senderId: sampleUser.id })], { footer: <Text>Closed</Text> });
  expect(screen.queryByLabelText("Message")).toBeNull();
  press(/^Actions for/);
  expect(screen.getByRole("button", { name: "Copy text" })).toBeTruthy();
  expect(screen.queryByRole("button", { name: /^(Edit|Delete|Reply|React)/ })).toBeNull();
});

test("history that cannot be loaded offers another try", async () => {
  await renderScreen(<Conversation channelId={channel.id} />, {
    actions: [channelsFetched({ ...fetched, answer: [channel] })],
  });
  await screen.findByText("This could not be loaded");
  answerWith({
    "GET /channels/kitchen/messages": [200, { items: [message(1)], nextCursor: null, newerCursor: null }],
  });
  press("Try again");
  expect(await screen.findByText("Message 1")).toBeTruthy();
});

test("the list reads out a chat with its count and its preview in the reader's language", async () => {
  const onOpen = jest.fn();
  const lastMessage = message(1);
  await renderScreen(<ChannelList onOpen={onOpen} />, {
    actions: [
      channelsFetched({
        ...fetched,
        answer: [{ ...channel, lastMessage, unreadCount: 2, countedThrough: lastMessage.createdAt }],
      }),
    ],
  });
  press(/^Kitchen, 2 unread messages, Ines: Message 1,/);
  expect(onOpen).toHaveBeenCalledWith(channel.id);
});
