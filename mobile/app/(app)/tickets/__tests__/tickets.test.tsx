import type { TicketWithThread } from "@business-messaging/contract";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { connectionChanged } from "@/store/connection";
import { frameReceived } from "@/store/events";
import { cacheRestored } from "@/store";
import { storedTickets } from "@/store/tickets";
import { answerWith } from "@/testing/answers";
import { renderScreen, sampleUser } from "@/testing/render";
import { NewRequestScreen } from "../NewRequestScreen";
import { TicketScreen } from "../TicketScreen";
import { TicketsScreen } from "../TicketsScreen";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchCameraAsync: jest.fn(),
}));

const department = {
  id: "it",
  orgId: "org",
  name: "IT",
  localName: "IT",
  acceptsTickets: true,
  agentIds: [sampleUser.id],
};
const directory = { departments: [department] };
const subject = "El escáner no funciona";

const ticket: TicketWithThread = {
  id: "t1",
  orgId: "org",
  number: 7,
  requesterId: "ines",
  requesterName: "Ines",
  requesterLocationId: null,
  departmentId: "it",
  assigneeId: null,
  assigneeName: null,
  subject,
  localSubject: {
    body: subject,
    sourceLang: "es",
    translations: { en: "The scanner is dead" },
    translationState: "done",
  },
  description: "No enciende.",
  photoUrl: null,
  status: "open",
  channelId: "thread-1",
  nextFollowUpAt: "2099-01-01T00:00:00.000Z",
  dueAt: "2099-01-01T00:00:00.000Z",
  unansweredSince: null,
  missCount: 0,
  escalated: false,
  inAdminQueue: false,
  closesAt: null,
  createdAt: "2027-01-01T00:00:00.000Z",
  resolvedAt: null,
  version: 2,
  mayWork: true,
  lastMessage: null,
  lastReadAt: null,
  unreadCount: 1,
  countedThrough: null,
};
const page = (...items: unknown[]): [number, unknown] => [200, { items, nextCursor: null }];
const updated = (changes: Partial<TicketWithThread>) =>
  frameReceived({ type: "ticket.updated", ticket: { ...ticket, ...changes } }, sampleUser.id);
const press = (role: string, name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

// The store waits a moment before it fetches a changed list again.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

describe("the queue", () => {
  it("shows a change at once, and ignores one that arrives late", async () => {
    answerWith({ "GET /tickets": page(ticket) });
    const { store } = await renderScreen(<TicketsScreen />, { directory });
    expect(
      await screen.findByRole("button", { name: /^Ticket #7, The scanner is dead, Open.*Unread: 1$/ }),
    ).toBeTruthy();

    await act(async () => {
      store.dispatch(updated({ version: 4, status: "in_progress", missCount: 2, escalated: true }));
      store.dispatch(updated({ version: 3 }));
    });
    expect(screen.getByRole("button", { name: /In progress, Escalated/ })).toBeTruthy();
  });

  it("stays readable from the device when the server cannot be reached", async () => {
    answerWith({ "GET /tickets": page(ticket) });
    const { store } = await renderScreen(<TicketsScreen />, { directory });
    await screen.findByText("The scanner is dead");
    const kept = JSON.parse(JSON.stringify(storedTickets(store.getState().tickets)));
    screen.unmount();

    answerWith({});
    await renderScreen(<TicketsScreen />, { directory, actions: [cacheRestored({ tickets: kept })] });
    expect(await screen.findByText("The scanner is dead")).toBeTruthy();
    await press("radio", "Overdue");
    expect(await screen.findByText("This could not be loaded")).toBeTruthy();
  });
});

describe("a new request", () => {
  it("names what is wrong, and after a failure keeps the text and the clientId", async () => {
    const requests = answerWith({});
    await renderScreen(<NewRequestScreen route={{ params: undefined }} />, { directory });
    await act(async () => fireEvent.changeText(screen.getByLabelText("Subject"), "ab"));
    await press("button", "Send request");
    expect(await screen.findByText("Use at least 3 characters.")).toBeTruthy();

    await act(async () => fireEvent.changeText(screen.getByLabelText("Subject"), "Scanner"));
    await act(async () => fireEvent.changeText(screen.getByLabelText("Description"), "It is dead"));
    await press("button", "Send request");
    await screen.findByText(/cannot be reached/);
    await press("button", "Send request");
    await waitFor(() => expect(requests).toHaveLength(2));
    expect(requests[1]?.body).toEqual(requests[0]?.body);
    expect(requests[1]?.body).toMatchObject({
      departmentId: "it",
      subject: "Scanner",
      description: "It is dead",
    });
  });

  it("asks for the camera only when a photo is wanted, and says what to do if refused", async () => {
    await renderScreen(<NewRequestScreen route={{ params: undefined }} />, { directory });
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
    await press("button", "Take a photo");
    expect(await screen.findByText(/Allow camera access/)).toBeTruthy();
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });
});

describe("a ticket", () => {
  const open = (options: Parameters<typeof renderScreen>[1] = {}) =>
    renderScreen(<TicketScreen route={{ params: { ticketId: "t1" } }} />, { directory, ...options });

  it("offers an agent only the allowed statuses, and shows a refusal", async () => {
    answerWith({ "GET /tickets/t1": [200, ticket], "PATCH /tickets/t1": [409, { code: "ticket_closed" }] });
    await open();
    fireEvent.press(await screen.findByRole("button", { name: "Status: Open" }));
    expect(screen.queryByText("Closed")).toBeNull();
    await press("button", /^Resolved/);
    expect(await screen.findByText(/This ticket is closed/)).toBeTruthy();
  });

  it("keeps a note that could not be sent, and keeps it out of the reply box", async () => {
    const requests = answerWith({ "GET /tickets/t1": [200, ticket] });
    await open();
    fireEvent.press(await screen.findByRole("radio", { name: "Internal note" }));
    fireEvent.changeText(
      screen.getByPlaceholderText("Only agents and admins see this"),
      "Check the warranty",
    );
    await press("button", "Send");
    await waitFor(() =>
      expect(requests.at(-1)?.body).toMatchObject({ body: "Check the warranty", internal: true }),
    );
    expect(screen.getByDisplayValue("Check the warranty")).toBeTruthy();
    await press("radio", "Reply");
    expect(screen.queryByDisplayValue("Check the warranty")).toBeNull();
  });

  it("is read-only offline", async () => {
    await open({ actions: [updated({}), connectionChanged({ status: "offline" })] });
    expect(await screen.findByText("No enciende.")).toBeTruthy();
    expect(screen.queryByRole("button", { name: "Status: Open" })).toBeNull();
  });

  it("leaves the screen once it has moved out of reach", async () => {
    answerWith({ "GET /tickets/t1": [404, { code: "not_found" }] });
    await open({ actions: [updated({})] });
    expect(await screen.findByText("This ticket is not available")).toBeTruthy();
  });
});
