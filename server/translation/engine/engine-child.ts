// The entry of a forked process that runs the models: a run blocks its thread, and a fault in one ends only this process.
import { type LoadedModel, loadModel } from "./loaded-model";
import type { ChildReply, ChildTask } from "./protocol";
import { loadRuntime } from "./runtime";

const runtime = loadRuntime();
const models = new Map<string, LoadedModel>();

async function perform({
  model: { name, files, targetLanguage },
  sentences,
  unload,
}: ChildTask): Promise<(string | null)[]> {
  for (const unwanted of unload) {
    await models.get(unwanted)?.release();
    models.delete(unwanted);
  }
  let model = models.get(name);
  if (!model) {
    model = await loadModel(runtime, files, targetLanguage);
    models.set(name, model);
    // Loading leaves several copies of the file behind, and little else here would prompt a collection.
    globalThis.gc?.();
  }
  return model.translate(sentences);
}

process.on("message", async (task: ChildTask) => {
  const outcome = await perform(task).then(
    (translations) => ({ translations }),
    (error: unknown) => ({ error: error instanceof Error ? error.message : String(error) }),
  );
  process.send?.({ ...outcome, residentBytes: process.memoryUsage.rss() } satisfies ChildReply);
});
process.on("disconnect", () => process.exit());
// Ctrl-C reaches the whole process group; the parent ends this process when it has finished with it.
process.on("SIGINT", () => {});
