import { readdirSync, readFileSync } from "node:fs";
import { createWalkedCompany, fillerTranslator } from "./every-screen/company";
import { stops, type Reader } from "./every-screen/stops";
import { Walker } from "./every-screen/walker";
import { expect, test } from "./support";

function declaredRoutes(): string[] {
  return ["mobile/app", "mobile/core/navigation"]
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(/^( *)(?:export )?interface Routes \{\n(.*?)^\1\}/gms),
    ])
    .flatMap(([, indent, members]) => members.match(new RegExp(`(?<=^${indent}  )\\w+(?=:)`, "gm")) ?? []);
}

test("the walk stops at every route", () => {
  const walked = Object.values(stops).flatMap((list) => list.map(({ route }) => route));
  expect(new Set(walked), "give a new screen a stop in e2e/every-screen/stops.ts").toEqual(
    new Set(declaredRoutes()),
  );
});

// French has the longer words, so it gets the smaller phone.
const walks = [
  { language: "fr", colorScheme: "light", viewport: { width: 320, height: 640 } },
  { language: "ar", colorScheme: "dark", viewport: { width: 390, height: 844 } },
] as const;

for (const { language, ...device } of walks) {
  for (const reader of Object.keys(stops) as Reader[]) {
    test(`every ${reader} screen in ${language}, ${device.colorScheme}: no English, nothing clipped, accessible`, async ({
      startServer,
      openApp,
    }) => {
      test.slow();
      const server = await startServer({ translation: { translator: fillerTranslator } });
      const company = await createWalkedCompany(server, language);
      const user = { visitor: null, member: company.tom, admin: company.ada }[reader];
      const page = await openApp(user, { server, locale: language, reducedMotion: "reduce", ...device });
      const walker = new Walker(page, language, reader);
      await expect(page.getByRole("button").first()).toBeVisible();

      for (const { route, path, sheets = [], more } of stops[reader]) {
        await test.step(route, async () => {
          const address = typeof path === "string" ? path : path(company);
          await walker.go(address);
          await walker.inspect(route);
          expect(page.url()).toBe(`${server.url}/app/${address}`);
          for (const button of sheets) await walker.inspectSheet(button);
          await more?.(walker, company);
        });
      }
    });
  }
}
