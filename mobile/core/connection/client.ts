import { outboxPrefix } from "@/core/outbox/outbox-storage";
import { apiSettings } from "@/services/api";
import type { AppStore } from "@/store";
import { cachePrefix, isCacheKey } from "./cache";
import { runMemberSession } from "./member-session";
import type { Platform, Stop } from "./platform";
import { Shelves } from "./shelves";

/** Follows sign-ins and sign-outs: runs the member's session, and clears what must not outlive it. */
export function startClient(store: AppStore, platform: Platform): Stop {
  const shelves = new Shelves(platform.storage);
  let running: { owner: string; stop: Stop } | null = null;
  let previous = "restoring";

  // A wipe that fails is made again at the next start or sign-in, and nobody else's session reads these keys.
  const wipe = (isDoomed: (key: string) => boolean): void =>
    void shelves.wipe(isDoomed).catch(() => undefined);

  function follow(): void {
    const { status, user } = store.getState().session;
    const current = user?.id ?? status;
    if (current === previous) return;
    previous = current;

    const left = running;
    running = null;
    left?.stop();
    // Only a chosen sign-out takes the outbox: after a session that merely ended, it waits for the same member.
    if (left && status === "signedOut") wipe((key) => key.startsWith(outboxPrefix(left.owner)));
    if (!user) return wipe(isCacheKey);

    const owner = `${apiSettings().serverUrl}|${user.id}`;
    wipe((key) => isCacheKey(key) && !key.startsWith(cachePrefix(owner)));
    running = { owner, stop: runMemberSession(store, platform, shelves, { userId: user.id, owner }) };
  }

  const unsubscribe = store.subscribe(follow);
  follow();
  return () => {
    unsubscribe();
    running?.stop();
  };
}
