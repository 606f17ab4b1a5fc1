import { chatLimits, fieldLimits, type CatchUp, type ChannelCatchUp } from "@business-messaging/contract";
import type { Caller } from "../http/route";
import { groupBy } from "../platform/collections";
import { changeLister, type Since } from "./change-log";
import type { ChatContext } from "./context";
import { newestWindow, readPage } from "./history";
import { loadMessages } from "./message-rows";
import { presentTo } from "./present";
import { accessColumns, openConversations, visibleToGiven, type Access } from "./visibility";

const listVisibleChanges = changeLister<Since & Access>(accessColumns, visibleToGiven);

/** Everything that the reader missed in each channel since a version: new messages, and changes to older ones. */
export async function catchUp(
  context: ChatContext,
  reader: Caller,
  held: readonly Since[],
): Promise<CatchUp> {
  const versions = new Map(held.map(({ channelId, version }) => [channelId, version]));
  const open = await openConversations(context.db, reader, versions.keys());
  const channels: ChannelCatchUp[] = [...versions.keys()]
    .filter((channelId) => !open.has(channelId))
    .map((channelId) => ({ channelId, outcome: "gone" }));

  const asked = [...open.values()].map(({ access }) => ({
    ...access,
    version: versions.get(access.channelId)!,
  }));
  const listed = new Map<string, number>();
  for (const changes of await listVisibleChanges(context.db, asked, chatLimits.catchUpChanges + 1)) {
    const { channelId } = changes;
    if (changes.versions.size <= chatLimits.catchUpChanges) {
      for (const [id, version] of changes.versions) listed.set(id, version);
    } else {
      const page = await readPage(
        context,
        reader,
        open.get(channelId)!.access,
        newestWindow(fieldLimits.defaultPageSize),
      );
      channels.push({ channelId, outcome: "reset", messages: page.items, nextCursor: page.nextCursor });
    }
  }

  // A row may have changed again since it was listed. Its newer version would let the next catch-up skip what came between.
  const rows = [...(await loadMessages(context.db, listed.keys())).values()]
    .map((row) => ({ ...row, changedAt: listed.get(row.id)! }))
    .sort((a, b) => b.createdAt - a.createdAt);
  for (const [channelId, messages] of groupBy(
    await presentTo(context, reader, rows),
    (message) => message.channelId,
  ))
    channels.push({ channelId, outcome: "changes", messages });
  return { channels, language: reader.user.readsLanguage };
}
