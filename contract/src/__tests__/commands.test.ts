import { parseCommand } from "../commands";

test.each([
  ["/ticket HR my text", "HR my text"],
  ["  /Ticket\nHR my\ntext ", "HR my\ntext"],
  ["/ticket:HR my text", "HR my text"],
  ["/ticket人事 工资", "人事 工资"],
  ["／ticket：人事 工资", "人事 工资"],
  ["\u200f/ticket\u200f HR my text", "HR my text"],
  ["/ticket", ""],
])("%j is a request, and so is never posted", (body, argument) => {
  expect(parseCommand(body)).toEqual({ name: "ticket", argument });
});

test.each(["/tickets are late", "/shrug", "see /ticket HR", "ticket HR", "/"])(
  "%j is an ordinary message",
  (body) => {
    expect(parseCommand(body)).toBeNull();
  },
);
