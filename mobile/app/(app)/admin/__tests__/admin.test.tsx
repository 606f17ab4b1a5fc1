import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import { answerWith } from "@/testing/answers";
import { renderScreen } from "@/testing/render";
import { CodesScreen } from "../CodesScreen";
import { RolesScreen } from "../StructureScreens";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

const pageOf = (...items: object[]) => ({ items, nextCursor: null });
const user = { isAdmin: true };

test("an editor sends only what changed, and keeps it when the save fails", async () => {
  const requests = answerWith({ "GET /admin/roles": [200, pageOf({ id: "cook", name: "Cook", rank: 1 })] });
  await renderScreen(<RolesScreen />, { user });
  fireEvent.press(await screen.findByText("Cook"));
  fireEvent.changeText(screen.getByLabelText("Name"), "Line cook");
  fireEvent.press(screen.getByText("Save"));
  await screen.findByText(/The server cannot be reached/);
  expect(requests.find(({ call }) => call === "PATCH /admin/roles/cook")?.body).toEqual({
    name: "Line cook",
  });
  expect(screen.getByDisplayValue("Line cook")).toBeTruthy();
});

test("a phone prints first codes through the system, with names as plain text", async () => {
  const kim = {
    userId: "kim",
    displayName: "<i>Kim</i>",
    email: "kim@example.com",
    language: "en",
    code: "123456789012",
    expiresAt: "2027-01-13T10:00:00.000Z",
  };
  answerWith({
    "GET /admin/first-codes": [200, pageOf({ locationId: null, count: 1 })],
    "POST /admin/first-codes": [200, pageOf(kim)],
  });
  await renderScreen(<CodesScreen />, { user });
  fireEvent.press(await screen.findByText("No location"));
  fireEvent.press(await screen.findByText("Make codes"));
  fireEvent.press(await screen.findByText("Print"));
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  const [{ html }] = jest.mocked(printAsync).mock.calls[0]!;
  expect(html).toContain("1234-5678-9012");
  expect(html).toContain("&#60;i&#62;Kim");
});
