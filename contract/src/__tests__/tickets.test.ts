import fc from "fast-check";
import {
  matchDepartment,
  statusAfter,
  statusChoices,
  subjectFrom,
  suggestDepartments,
  ticketFormSchema,
  ticketStatuses,
} from "..";

const department = (name: string, localName = name) => ({ id: name, name, localName });
const departments = [
  department("IT", "Informática"),
  department("IT Security"),
  department("Human Resources", "人力资源"),
  department("Payroll", "Nómina"),
];

describe("the status table", () => {
  it.each([
    ["open", "assign", "in_progress"],
    ["open", "agent_reply", "in_progress"],
    ["open", "requester_reply", "open"],
    ["waiting_requester", "requester_reply", "in_progress"],
    ["waiting_requester", "time_out", "closed"],
    ["resolved", "requester_reply", "in_progress"],
    ["resolved", "time_out", "closed"],
    ["open", "time_out", undefined],
    ["closed", "requester_reply", undefined],
  ] as const)("%s, on %s, gives %s", (status, move, expected) => {
    expect(statusAfter(status, move)).toBe(expected);
  });

  it("lets an agent ask for a reply from any status but closed", () => {
    const askable = ticketStatuses.filter((status) => statusAfter(status, "ask") === "waiting_requester");
    expect(askable).toEqual(["open", "in_progress", "waiting_requester", "resolved"]);
  });

  it("offers closing only once resolved, and nothing once closed", () => {
    expect(statusChoices("open")).toEqual(["in_progress", "waiting_requester", "resolved"]);
    expect(statusChoices("resolved")).toEqual(["in_progress", "waiting_requester", "closed"]);
    expect(statusChoices("closed")).toEqual([]);
  });
});

describe("finding the department in a command", () => {
  it.each([
    ["it scanner is dead", "IT", "scanner is dead"],
    ["I.T.: scanner is dead", "IT", "scanner is dead"],
    ["IT - scanner is dead", "IT", "scanner is dead"],
    ["IT -5 degrees in the office", "IT", "-5 degrees in the office"],
    ["it security I lost my badge", "IT Security", "I lost my badge"],
    ["HUMAN   resources first line\nsecond line", "Human Resources", "first line\nsecond line"],
    ["nomina ¿dónde está mi pago?", "Payroll", "¿dónde está mi pago?"],
    ["人力资源：我需要请假", "Human Resources", "我需要请假"],
    ["Payroll", "Payroll", ""],
  ])("reads %j", (argument, id, text) => {
    expect(matchDepartment(argument, departments)).toMatchObject({ department: { id }, text });
  });

  it.each(["", "items are missing", "human error"])("lists every choice for %j", (argument) => {
    expect(matchDepartment(argument, departments)).toEqual({ outcome: "unknown", choices: departments });
  });

  it("lists only those that share a name", () => {
    const twins = [department("Wages", "Nómina"), department("Nomina")];
    expect(matchDepartment("nómina help", [department("IT"), ...twins])).toEqual({
      outcome: "ambiguous",
      choices: twins,
    });
  });

  it("suggests by the start of either name", () => {
    expect(suggestDepartments("i", departments).map(({ id }) => id)).toEqual(["IT", "IT Security"]);
    expect(suggestDepartments("NOM", departments).map(({ id }) => id)).toEqual(["Payroll"]);
    expect(suggestDepartments("IT the scanner", departments)).toEqual([]);
  });
});

describe("a subject made from a text", () => {
  it("is its first line", () => {
    expect(subjectFrom("Scanner is dead\nIt beeps twice")).toBe("Scanner is dead");
    expect(subjectFrom("Hi\nthe scanner is dead")).toBe("Hi the scanner is dead");
  });

  it("always fits the form, and never splits a character", () => {
    const texts = fc.string({
      unit: fc.constantFrom("a", "é", "🚚", " ", "\n", "word"),
      maxLength: 300,
      size: "max",
    });
    fc.assert(
      fc.property(texts, (text) => {
        const subject = subjectFrom(`abc${text}`);
        expect(ticketFormSchema.isValidSync({ departmentId: "it", subject, description: "x" })).toBe(true);
        expect(Buffer.from(subject).toString()).toBe(subject);
      }),
      { seed: 4 },
    );
  });
});
