import { idListField, nameField, wholeNumberField, yup } from "@business-messaging/contract";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { ApiError } from "@/services/api";
import { paged, serverApi } from "@/services/api-queries";
import { answerWith } from "@/testing/answers";
import { renderScreen } from "@/testing/render";
import {
  Form,
  ListRow,
  MultiPickerField,
  NumberField,
  Picker,
  QueryList,
  Sheet,
  SubmitButton,
  SwitchField,
  TextField,
} from "..";

const press = (name: string | RegExp, role = "button") =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const schema = yup.object({
  name: nameField.min(3).required(),
  rank: wholeNumberField(0, 100),
  open: yup.boolean(),
  people: idListField,
});
const people = [
  { value: "ines", label: "Inés" },
  { value: "tom", label: "Tom" },
];
const searchPeople = async (text: string) => people.filter(({ label }) => text && label.startsWith(text));

function RoleSheet({ onSubmit = jest.fn(), onClose = jest.fn() }) {
  return (
    <Sheet visible title="Role" onClose={onClose}>
      <Form
        schema={schema}
        initialValues={{ name: "", rank: undefined, open: false, people: [] }}
        onSubmit={onSubmit}
      >
        <TextField name="name" label="Name" />
        <NumberField name="rank" label="Rank" />
        <SwitchField name="open" label="Open" />
        <MultiPickerField name="people" label="People" search={searchPeople} />
        <SubmitButton label="Save" />
      </Form>
    </Sheet>
  );
}

test("a form words the schema's problems, then submits what the schema casts", async () => {
  const onSubmit = jest.fn();
  await renderScreen(<RoleSheet onSubmit={onSubmit} />);
  await type("Rank", "1.5");
  await press("Save");
  expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
    "This is required.",
    "Use a whole number.",
  ]);
  expect(onSubmit).not.toHaveBeenCalled();

  await type("Name", " Cook ");
  await type("Rank", "٤٢");
  await press("Open", "switch");
  await press("People: Choose…");
  for (const { label } of people) {
    await type("Search", label);
    await screen.findByRole("checkbox", { name: label });
    await press(label, "checkbox");
  }
  await press("Done");
  expect(screen.getByRole("button", { name: "People: Inés, Tom" })).toBeOnTheScreen();
  await press("Save");
  expect(onSubmit.mock.calls).toEqual([
    [{ name: "Cook", rank: 42, open: true, people: ["ines", "tom"] }, expect.anything()],
  ]);
});

test("a refusal appears beside its field, and closing asks before the text is lost", async () => {
  const onClose = jest.fn();
  const refusal = new ApiError({ code: "too_long", max: 3, field: "name", status: 400 });
  await renderScreen(<RoleSheet onClose={onClose} onSubmit={jest.fn().mockRejectedValue(refusal)} />);
  await type("Name", "Cook");
  await press("Save");
  expect(screen.getByLabelText("Name").props.accessibilityHint).toBe("Use at most 3 characters.");

  await press("Close");
  await press("Keep editing");
  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Cook");
  await press("Close");
  await press("Discard");
  expect(onClose).toHaveBeenCalled();
});

test("a long picker is searched whatever the case or accents", async () => {
  const options = [
    ...people,
    ...Array.from({ length: 10 }, (_, index) => ({ value: `${index}`, label: `Cook ${index}` })),
  ];
  await renderScreen(
    <Picker visible title="People" options={options} onPick={jest.fn()} onClose={jest.fn()} />,
  );
  await type("Search", "INES");
  expect(screen.getAllByRole("radio")).toEqual([screen.getByRole("radio", { name: "Inés" })]);
  await type("Search", "nobody");
  expect(screen.getByText("No matches")).toBeOnTheScreen();
});

const { useThingsInfiniteQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({ things: build.infiniteQuery(paged(() => ({ url: "/things" }))) }),
});

function Things() {
  return (
    <QueryList
      query={useThingsInfiniteQuery()}
      empty={{ icon: "list", title: "Nothing" }}
      renderItem={({ id }) => <ListRow title={id} />}
    />
  );
}

test("a list offers a retry after a failure, and fetches the next page at its end", async () => {
  await renderScreen(<Things />);
  await screen.findByText(/cannot be reached/);

  const pages = [
    { items: [{ id: "first" }], nextCursor: "after-first" },
    { items: [{ id: "second" }], nextCursor: null },
  ];
  const requests = answerWith({ "GET /things": () => [200, pages.shift()] });
  await press("Try again");
  expect(await screen.findByText("second")).toBeOnTheScreen();
  expect(screen.getByText("first")).toBeOnTheScreen();
  expect(requests.map(({ config }) => config.params.cursor)).toEqual([null, "after-first"]);
});
