import fc from "fast-check";
import { snippetOf } from "../channels/snippet";
import { complete, completionAt, continuesName } from "../composer/completion";
import { spansOf } from "../message/spans";
import { byLocation } from "../sheets/reach-rows";

const mentions = [
  { userId: "ana", text: "@Ana" },
  { userId: "ana-maria", text: "@Ana María" },
];

describe("links and mentions", () => {
  test("the longest mention wins, and punctuation stays outside a link", () => {
    expect(spansOf("@Ana María y @Ana: example.com/a?b=7.", mentions)).toEqual([
      { text: "@Ana María", mentionedId: "ana-maria" },
      { text: " y " },
      { text: "@Ana", mentionedId: "ana" },
      { text: ": " },
      { text: "example.com/a?b=7", href: "https://example.com/a?b=7" },
      { text: "." },
    ]);
  });

  test("no character is lost or doubled, and only web and mail addresses become links", () => {
    const pieces = [
      "@Ana",
      " María",
      " ",
      "\n",
      "https://example.com/@Ana",
      "ana@example.com",
      "javascript:alert(1)",
      "file:///etc/hosts",
      "👍🏽",
      "مرحبا",
      ".",
    ];
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...pieces)), (parts) => {
        const spans = spansOf(parts.join(""), mentions);
        expect(spans.map(({ text }) => text).join("")).toBe(parts.join(""));
        expect(spans.filter(({ href }) => href && !/^(https?|mailto):/.test(href))).toEqual([]);
      }),
      { seed: 6 },
    );
  });
});

describe("completion", () => {
  test.each([
    ["/", { kind: "command", typed: "" }],
    ["/ticket human re", { kind: "department", typed: "human re", start: 8 }],
    ["/user ro", { kind: "user", typed: "ro" }],
    ["ask @Zoë Nú", { kind: "mention", typed: "Zoë Nú", start: 4 }],
    ["请问@王", { kind: "mention", typed: "王", start: 2 }],
  ])("%s", (text, expected) => expect(completionAt(text, text.length)).toMatchObject(expected));

  test.each([
    "write to ana@example",
    "and/or",
    "meet @ noon",
    "@Ana\nhello",
    "@Ana can you open the back door",
  ])("offers nothing for %j", (text) => expect(completionAt(text, text.length)).toBeNull());

  test("a choice in the middle of a text keeps what follows the caret", () => {
    const text = "Ask @zo to close";
    expect(complete(text, 7, completionAt(text, 7)!, "@Zoë Núñez")).toEqual({
      text: "Ask @Zoë Núñez to close",
      caret: 15,
    });
  });

  test("names match from any word, whatever the accents, until they are finished", () => {
    expect(["", "zoe ", "ZOE NU", "nunez"].map((typed) => continuesName(typed, "Zoë Núñez"))).toEqual([
      true,
      true,
      true,
      true,
    ]);
    expect(["oe", "Zoë Núñez "].map((typed) => continuesName(typed, "Zoë Núñez"))).toEqual([false, false]);
  });
});

test("a search snippet starts near its first match and marks it as written", () => {
  const parts = snippetOf(`${"Nada que ver. ".repeat(20)}Baja MÉDICA de 王小明`, "medica 小明");
  expect(parts[0]!.text).toMatch(/^….{30}$/);
  expect(parts.filter(({ isMatch }) => isMatch).map(({ text }) => text)).toEqual(["MÉDICA", "小明"]);
});

test("people are listed under their locations, the largest first", () => {
  const locations = ["North", "South"].map((name) => ({ id: name, name, orgId: "org", areaId: null }));
  const people = ["North", "South", null, "South", "closed down", null].map((locationId, index) => ({
    userId: `${index}`,
    displayName: `${index}`,
    locationId,
    read: false,
    confirmed: false,
  }));
  const rows = byLocation(people, locations).map((row) =>
    "userId" in row ? row.userId : `${row.location?.name}: ${row.count}`,
  );
  expect(rows).toEqual(["undefined: 3", "2", "4", "5", "South: 2", "1", "3", "North: 1", "0"]);
});
