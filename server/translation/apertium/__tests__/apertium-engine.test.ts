import { createApertiumEngine } from "../apertium-engine";

const engine = createApertiumEngine();
const translate = (sentences, priority = "live") =>
  engine.translate({ sentences, from: "es", to: "en", priority });
afterAll(() => engine.close());

(engine.supports("es", "en") ? describe : describe.skip)(
  "with Apertium's Spanish and English installed",
  () => {
    test("supports direct pairs only", async () => {
      expect(engine.supports("en", "es")).toBe(true);
      expect(engine.supports("es", "ht")).toBe(false);
      await expect(
        engine.translate({ sentences: ["Hola"], from: "es", to: "ht", priority: "live" }),
      ).rejects.toThrow("no es-ht");
    });

    test("gives one result a sentence, whatever the sentences hold", async () => {
      expect(
        await translate(["La mesa está limpia.", "", "El gato\n\nnegro\0", " ", "X1 tiene la llave"]),
      ).toEqual([
        "The table is clean.",
        "",
        "The black cat",
        " ",
        expect.stringMatching(/^X1 has the key$/i),
      ]);
    });

    test("takes the marks of shells and of its own stream format as text", async () => {
      const marks = "$(1) `2`; [3] ^4 $, <5> \\ / @ # * 👍";
      const [result] = await translate([`La mesa ${marks}`]);
      expect(result).toBe(`The table ${marks}`);
    });

    test("live sentences overtake the backlog", async () => {
      const finished = [];
      const priorities = [...Array(7).fill("backlog"), "live"];
      await Promise.all(
        priorities.map((priority) => translate(["Hola"], priority).then(() => finished.push(priority))),
      );
      expect(finished.indexOf("live")).toBeLessThan(6);
    });

    test("closing rejects what is under way", async () => {
      const closed = createApertiumEngine();
      const pending = closed.translate({ sentences: ["Hola"], from: "es", to: "en", priority: "live" });
      await closed.close();
      await expect(pending).rejects.toThrow("closed");
    });
  },
);
