import { parseServerUrl } from "../server-address";

test.each([
  [" Chat.Example.com ", "https://chat.example.com"],
  ["chat.example.com:8443", "https://chat.example.com:8443"],
  ["https://chat.example.com/app/chats?x=1", "https://chat.example.com"],
  ["http://chat.example.com", null],
  ["tom@example.com", null],
  ["two words", null],
  ["", null],
])("a release build reads %j as %s", (typed, origin) => {
  expect(parseServerUrl(typed, false)).toBe(origin);
});

test("a development build may use plain HTTP", () => {
  expect(parseServerUrl("http://localhost:4000", true)).toBe("http://localhost:4000");
});
