import { addListener } from "@reduxjs/toolkit";
import { startAnnouncer } from "@/core/notifications/announcer";
import { OutboxSender } from "@/core/outbox/outbox-sender";
import { OutboxStorage, outboxPrefix } from "@/core/outbox/outbox-storage";
import { apiSettings } from "@/services/api";
import type { AppStore } from "@/store";
import { connectionChanged, socketReady, syncRequested } from "@/store/connection";
import { frameReceived } from "@/store/events";
import { Cache, cachePrefix } from "./cache";
import { CatchUpRunner } from "./catch-up";
import { Link } from "./link";
import { defaultTimings, type Platform, type Stop } from "./platform";
import { ReadSender } from "./read-sender";
import type { Shelves } from "./shelves";

export interface Member {
  userId: string;
  /** Names this member of this server in storage keys. */
  owner: string;
}

/** Restores one member's copy, then keeps the store, the device and the server in step until it is stopped. */
export function runMemberSession(
  store: AppStore,
  platform: Platform,
  shelves: Shelves,
  { userId, owner }: Member,
): Stop {
  const { dispatch, getState } = store;
  const { serverUrl, token } = apiSettings();
  const timings = { ...defaultTimings, ...platform.timings };
  const stops: Stop[] = [];
  let stopped = false;

  const link = new Link({
    openSocket: () => platform.openSocket(`${serverUrl.replace(/^http/, "ws")}/ws`),
    token: token ?? "",
    timings,
    onReady() {
      dispatch(socketReady());
      catchUp.request();
      void outboxStorage.adopt();
    },
    onFrame(frame) {
      dispatch(frameReceived(frame, userId));
      outbox.hear(frame);
      reads.hear(frame);
      if (frame.type === "directory.changed") catchUp.request();
    },
    onDown() {
      outbox.reset();
      reads.reset();
      dispatch(connectionChanged({ status: "offline" }));
      // Where only sockets are blocked, there is still something to read.
      if (!getState().channels.loaded) catchUp.request();
    },
    onSessionEnded: () => apiSettings().onSessionEnded(),
  });
  const cache = new Cache(store, shelves, cachePrefix(owner), timings.saveCacheMs);
  const catchUp = new CatchUpRunner(store, timings);
  const reads = new ReadSender(store, link, timings.readCursorMs);
  const outboxStorage = new OutboxStorage(store, shelves, outboxPrefix(owner), () => outbox.sendNext());
  const outbox: OutboxSender = new OutboxSender(store, link, timings, (id) =>
    outboxStorage.isBeingWritten(id),
  );

  function onStoreChange(): void {
    // Redux still calls a listener that was removed during the same dispatch.
    if (stopped) return;
    outboxStorage.save();
    outbox.sendNext();
    reads.sendSoon();
    cache.saveSoon();
  }

  function onNetwork(hasNetwork: boolean): void {
    // An attempt that began with no network is as dead as a socket that has just lost it.
    const isDead = !hasNetwork || (!getState().connection.hasNetwork && !link.isReady);
    dispatch(connectionChanged({ hasNetwork }));
    if (isDead) link.drop();
    if (hasNetwork) link.wake();
  }

  function onForeground(inForeground: boolean): void {
    dispatch(connectionChanged({ inForeground }));
    if (inForeground) return link.wake();
    // The app may be ended at any moment now.
    reads.send();
    cache.save();
  }

  function onSyncRequested(): void {
    link.wake();
    catchUp.request();
  }

  async function start(): Promise<void> {
    dispatch(connectionChanged({ restoring: true }));
    const [restoreCache] = await Promise.all([cache.read(), outboxStorage.adopt()]);
    if (stopped) return;
    restoreCache();
    dispatch(connectionChanged({ restoring: false }));
    link.wake();
    stops.push(
      store.subscribe(onStoreChange),
      startAnnouncer(store, timings),
      dispatch(addListener({ actionCreator: syncRequested, effect: onSyncRequested })),
      platform.watchNetwork(serverUrl, onNetwork),
      platform.watchForeground(onForeground),
    );
  }

  void start();
  return () => {
    stopped = true;
    for (const stop of stops) stop();
    for (const each of [link, catchUp, cache, outbox, outboxStorage]) each.stop();
    reads.reset();
  };
}
