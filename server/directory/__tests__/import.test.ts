import { readFileSync } from "node:fs";
import { interfaceLanguages } from "@business-messaging/contract";
import fc from "fast-check";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { createOrganization, testPassword, TestServer } from "../../__tests__/support";
import { readSheet } from "../import/sheet";

let server: TestServer;
let ada, addUser, domain, cook, cashier, harbour;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.close());
beforeEach(async () => {
  ({ ada, addUser } = await createOrganization(server));
  domain = ada.email.split("@")[1];
  cook = await ada.post("/admin/roles", { name: "Cook/Prep", rank: 2 });
  cashier = await ada.post("/admin/roles", { name: "Cashier", rank: 3 });
  harbour = await ada.post("/admin/locations", { name: "Café Harbour" });
});

/** Addresses are unique on the server, so "@" in a file stands for this organization's domain. */
async function send(text: string, query = "", encode = (filled: string) => Buffer.from(filled)) {
  const file = encode(text.replaceAll("@", `@${domain}`));
  return (await ada.request("POST", `/admin/users/import${query}`, file, { "content-type": "text/csv" }))
    .body;
}
const staff = async () => (await ada.get("/admin/users")).items.filter(({ id }) => id !== ada.id);

test("a byte-order mark does not break the first column", async () => {
  await send('\ufeffemail,name,language\r\nzoe@,"Núñez, Zoë",es\r\n');
  expect(await staff()).toMatchObject([
    { displayName: "Núñez, Zoë", language: "es", email: `zoe@${domain}` },
  ]);
});

test("importing again updates by address whatever its case, and channels follow", async () => {
  await ada.post("/admin/channels", { name: "Harbour crew", audienceLocationIds: [harbour.id] });
  await send("name,email,location\nTom Reed,Tom.Reed@,");
  const [{ id }] = await staff();
  await ada.patch(`/admin/users/${id}`, { password: testPassword });
  expect(await send("name,email,location\nTom Reed,Tom.Reed@,cafe harbour")).toMatchObject({
    created: 0,
    updated: 1,
  });
  expect(await staff()).toMatchObject([{ id, locationId: harbour.id }]);
  const { token } = await server.anonymous.post("/auth/login", {
    email: `tom.reed@${domain}`,
    password: testPassword,
  });
  const { body } = await server.anonymous.request("GET", "/channels", undefined, {
    authorization: `Bearer ${token}`,
  });
  expect(body.items).toMatchObject([{ name: "Harbour crew" }]);
});

test("an address that a file repeats is refused with both lines, and nothing is written", async () => {
  const { message, problems } = await send("email,name\nkim@,Kim\nlee@,Lee\n KIM@ ,Kim again");
  expect(message).toContain(`Line 4 repeats kim@${domain} from line 2.`);
  expect(problems).toMatchObject([{ code: "import_email_repeated", line: 4, firstLine: 2 }]);
  expect(await staff()).toEqual([]);
});

test("a preview says what the import then does, and writes nothing", async () => {
  const tom = await addUser("Tom", { roleIds: [cook.id, cashier.id] });
  const same = await addUser("Sam", { roleIds: [cook.id, cashier.id] });
  const local = ({ email }) => email.replace(domain, "");
  const file = `name,email,roles,badge\nKim,kim@,Cashier,1\nTom,${local(tom)},Cashier,2\nSam,${local(same)},Cashier;Cook/Prep,3`;
  const before = await staff();
  const preview = await send(file, "?preview=true");
  expect(preview).toMatchObject({
    applied: false,
    created: 1,
    updated: 1,
    unchanged: 1,
    ignoredColumns: ["badge"],
  });
  expect(preview.changes).toMatchObject([
    { line: 3, action: "update", fields: [{ field: "roles", from: "Cashier, Cook/Prep", to: "Cashier" }] },
    { line: 2, action: "create", displayName: "Kim" },
  ]);
  expect(await staff()).toEqual(before);
  expect(await send(file)).toEqual({ ...preview, applied: true });
  expect(await send(file)).toMatchObject({ created: 0, updated: 0, unchanged: 3 });
});

test("an absent column changes nothing, a blank cell clears, and nobody is reactivated or demoted", async () => {
  const tom = await addUser("Tom", {
    roleIds: [cook.id],
    locationId: harbour.id,
    language: "fr",
    isAdmin: true,
  });
  const before = await ada.patch(`/admin/users/${tom.id}`, { status: "deactivated" });
  expect(await send(`email,name,location,language\n${tom.email.replace(domain, "")},,,`)).toMatchObject({
    updated: 1,
    deactivated: 1,
  });
  expect(await staff()).toEqual([{ ...before, locationId: null }]);
});

test.each([
  [
    "semicolons, as Excel saves in Europe",
    'sep=;\r\nName;E-Mail;Role(s);Store;Language\r\nZoë Núñez;zoe@;"Cook/Prep; Cashier";Café Harbour;Español\r\n',
  ],
  [
    "tabs and old Mac line ends",
    "LANGUAGE\tEMAIL\tFULL NAME\tROLES\tLOCATION\rSpanish\tzoe@\tZoë Núñez\tcook/prep, cashier\tCAFE HARBOUR\r",
  ],
  [
    "titles, blank rows and a repeated header",
    "Staff list, by e-mail,,\n\n,name,email,roles,location,language\n,,,,,\n,name,email,roles,location,language\n,Zoë Núñez,zoe@,Cook/Prep|Cashier,Café Harbour,ES\n,,,,,\n",
  ],
  [
    "split names and Spanish headings",
    'Nombre,Apellidos,Correo electrónico,Puesto,Tienda,Idioma\nZoë,Núñez,zoe@,"Cook/Prep\nCashier",Café Harbour,español',
  ],
  [
    "stray spaces and split accents",
    `name , email , roles , location , department , language\n ${"Zoë\u00a0 Núñez".normalize("NFD")} , zoe@\u200b , Cook/Prep; Cashier; , Café Harbour , N/A , spa `,
  ],
])("reads %s", async (_, file) => {
  expect(await send(file)).toMatchObject({ created: 1 });
  expect(await staff()).toMatchObject([
    {
      displayName: "Zoë Núñez",
      email: `zoe@${domain}`,
      roleIds: [cook.id, cashier.id],
      locationId: harbour.id,
      language: "es",
    },
  ]);
});

test("reads languages as tags or names", async () => {
  const cases = {
    pt_br: "pt-BR",
    Tagalog: "tl",
    中文: "zh",
    "Chinese (Traditional)": "zh-Hant",
    allemand: "de",
    "Haitian Creole": "ht",
    hmn: "hmn",
    "": "en",
  };
  const rows = Object.keys(cases).map((language, index) => `P${index},p${index}@,${language}`);
  await send(["name,email,language", ...rows].join("\n"));
  expect((await staff()).map(({ language }) => language)).toEqual(Object.values(cases));
});

test.each(["windows-1252", "macintosh"])(
  "a file in %s is never garbled: it is refused until its encoding is named",
  async (encoding) => {
    const sendEncoded = (query: string) =>
      send("name,email\nZoë O’Neil,zoe@", query, (text) => iconv.encode(text, encoding));
    expect((await sendEncoded("")).code).toBe("import_wrong_encoding");
    await sendEncoded(`?encoding=${encoding}`);
    expect(await staff()).toMatchObject([{ displayName: "Zoë O’Neil" }]);
  },
);

test.each(["utf-8", "utf-16le", "utf-16be"])(
  "a byte-order mark settles that a file is in %s",
  async (encoding) => {
    await send("name\temail\r\nZoë O’Neil\tzoe@", "?encoding=windows-1252", (text) =>
      iconv.encode(text, encoding, { addBOM: true }),
    );
    expect(await staff()).toMatchObject([{ displayName: "Zoë O’Neil" }]);
  },
);

test.each(interfaceLanguages)("the columns may be headed as the app names them in %s", (language) => {
  const { fields } = JSON.parse(readFileSync(`mobile/locales/${language}/admin.json`, "utf8")).import;
  const file = `email,${Object.values(fields).join()}\nzoe@example.com`;
  expect(readSheet(Buffer.from(file), "utf-8").ignoredColumns).toEqual([]);
});

test("every faulty line is named with its cause", async () => {
  await ada.post("/admin/departments", { name: "IT" });
  await ada.post("/admin/departments", { name: "IT" });
  const lines = [
    ["name,email,roles,location,department,language"],
    ['"Fine,\nover two lines",fine@,,,,'],
    ["A,,,,,", "email_missing"],
    ["B,b.example.com,,,,", "email_invalid"],
    [",c@,,,,", "name_missing"],
    [`${"D".repeat(81)},d@,,,,`, "name_too_long"],
    ["E,e@,Cashier;Chef,,,", "role_unknown"],
    ["F,f@,,Moon,,", "location_unknown"],
    ["G,g@,,,Legal,", "department_unknown"],
    ["H,h@,,,it,", "name_ambiguous"],
    ["I,i@,,,,Spanglish", "language_unknown"],
    ["Reed, J,j@,,,,es", "extra_cells"],
    ['"K,k@,,,,', "broken_quotes"],
  ];
  const { problems } = await send(lines.map(([line]) => line).join("\r\n"));
  expect(problems).toMatchObject(
    lines.slice(2).map(([, cause], index) => ({ line: index + 4, code: `import_${cause}` })),
  );
  expect(await staff()).toEqual([]);
});

test("another organization's user is left alone", async () => {
  const { ada: other } = await createOrganization(server);
  const { problems } = await send("", "", () => Buffer.from(`name,email\nTaken over,${other.email}`));
  expect(problems).toMatchObject([{ code: "import_email_taken", line: 2 }]);
  expect((await other.get("/me")).displayName).toBe("Ada");
});

test("missing roles, locations and departments are added only when asked, once each", async () => {
  const file =
    "name,email,roles,location,department\nKim,kim@,Driver,Airport,Legal\nLee,lee@,driver; Cashier,AIRPORT,";
  const added = { roles: ["Driver"], locations: ["Airport"], departments: ["Legal"] };
  expect((await send(file, "?addMissing=true&preview=true")).added).toEqual(added);
  expect((await send(file)).problemCount).toBe(5);
  await send(file, "?addMissing=true");
  const [driver] = (await ada.get("/admin/roles?q=driver")).items;
  expect(driver.rank).toBe(2);
  expect(await staff()).toMatchObject([{ roleIds: [driver.id] }, { roleIds: [driver.id, cashier.id] }]);
});

test.each([
  ["import_no_header", ""],
  ["import_no_header", "Kim,kim@"],
  ["import_no_rows", "name,email\n,\n"],
  ["import_column_repeated", "name,email,E-mail address\nKim,kim@,kim@"],
  ["import_workbook", "PK\x03\x04\0\0"],
  ["import_too_many_rows", `name,email\n${"a,b\n".repeat(50_001)}`],
])("refuses a whole file with %s", async (code, file) => {
  expect((await send(file)).code).toBe(code);
});

test("whatever a CSV writer saves is read back, on the right lines", () => {
  const name = fc.string({ unit: fc.constantFrom(...'aé王 ,;"|\t\n=<'), maxLength: 8 });
  const format = fc.record({
    delimiter: fc.constantFrom(",", ";", "\t", "|"),
    newline: fc.constantFrom("\n", "\r\n", "\r"),
    quotes: fc.boolean(),
  });
  const property = fc.property(fc.array(name, { minLength: 1 }), format, (names, options) => {
    const rows = names.map((each, index) => [each, `p${index}@example.com`]);
    const file = Papa.unparse([["name", "email"], ...rows], options);
    const lineOf = (index: number) => 2 + index + names.slice(0, index).join("").split("\n").length - 1;
    expect(readSheet(Buffer.from(file), "utf-8").rows).toEqual(
      rows.map(([each, email], index) => ({ line: lineOf(index), cells: { name: each.trim(), email } })),
    );
  });
  fc.assert(property, { seed: 31, numRuns: 300 });
});
