import fc from "fast-check";
import { BATCH_BYTES, WorkQueue } from "../work-queue";

const model = (name) => ({ name, targetLanguage: "en", files: null });
const message = (label, count) =>
  Array.from({ length: count }, (_, index) => `${label} sentence number ${index}.`);

test("a short live request overtakes the backlog and long live ones, in a batch of its own", () => {
  const queue = new WorkQueue();
  queue.add(model("es-en"), ["History."], "backlog");
  for (let count = 0; count < 10; count++) queue.add(model("es-en"), message("Long", 150), "live");
  queue.take();
  queue.add(model("es-en"), ["Short."], "live");
  expect(queue.take().sentences).toEqual(["Short."]);
  expect(queue.take().sentences[0]).toMatch(/^Long/);
});

test("a long request is not overtaken for ever", () => {
  const queue = new WorkQueue();
  queue.add(model("es-en"), message("Long", 150), "live");
  const clock = jest.spyOn(performance, "now").mockReturnValue(performance.now() + 60_000);
  queue.add(model("es-en"), ["Short."], "live");
  clock.mockRestore();
  expect(queue.take().sentences[0]).toMatch(/^Long/);
});

test("for any run of requests, batches and failures, each request gets its own sentences in order, or an error", async () => {
  const request = fc.record({
    name: fc.constantFrom("es-en", "en-fr"),
    priority: fc.constantFrom("live", "backlog"),
    lengths: fc.array(fc.nat(700), { maxLength: 12 }),
  });
  const steps = fc.array(fc.oneof(request, fc.constantFrom("take", "complete", "fail")), {
    maxLength: 40,
    size: "max",
  });

  await fc.assert(
    fc.asyncProperty(steps, async (run) => {
      const queue = new WorkQueue();
      const running = [];
      const failedTexts = new Set();
      const checks = [];
      const take = () => {
        const batch = queue.take();
        if (batch?.sentences.length > 1)
          expect(batch.sentences.join("").length).toBeLessThan(BATCH_BYTES.backlog);
        return batch && running.push(batch);
      };
      const complete = (batch) =>
        batch?.complete(batch.sentences.map((text) => `${batch.model.name} ${text}`));

      run.forEach((step, id) => {
        if (step === "take") take();
        else if (step === "complete") complete(running.pop());
        else if (step === "fail") {
          const batch = running.shift();
          batch?.sentences.forEach((text) => failedTexts.add(text));
          batch?.fail(new Error("crash"));
        } else {
          const texts = step.lengths.map((length, index) => `${id}.${index} ${"x".repeat(length)}`);
          const outcome = queue.add(model(step.name), texts, step.priority).catch(() => "failed");
          checks.push(async () =>
            expect(await outcome).toEqual(
              texts.some((text) => failedTexts.has(text))
                ? "failed"
                : texts.map((text) => `${step.name} ${text}`),
            ),
          );
        }
      });
      while (take());
      running.forEach(complete);

      for (const check of checks) await check();
      expect(queue.demand()).toEqual([]);
    }),
    { seed: 11 },
  );
});
