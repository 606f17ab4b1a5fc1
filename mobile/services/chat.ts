import {
  fieldLimits,
  type CatchUp,
  type Channel,
  type Message,
  type MessagePage,
  type Page,
  type Reach,
  type ReactionEmoji,
} from "@business-messaging/contract";
import { api } from "./api";

export async function fetchAllChannels(): Promise<Channel[]> {
  const channels: Channel[] = [];
  let cursor: string | null = null;
  do {
    const params = { cursor, limit: fieldLimits.pageSize };
    const page: Page<Channel> = (await api.get<Page<Channel>>("/channels", { params })).data;
    channels.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return channels;
}

export async function postDirectMessage(userId: string): Promise<Channel> {
  return (await api.post<Channel>("/channels/dm", { userId })).data;
}

export async function fetchMessages(
  channelId: string,
  params: { cursor?: string; around?: string; aroundTime?: number; limit?: number } = {},
): Promise<MessagePage> {
  return (await api.get<MessagePage>(`/channels/${encodeURIComponent(channelId)}/messages`, { params })).data;
}

export async function fetchCatchUp(channels: { channelId: string; version: number }[]): Promise<CatchUp> {
  return (await api.post<CatchUp>("/catch-up", { channels })).data;
}

export async function patchMessage(id: string, body: string): Promise<Message> {
  return (await api.patch<Message>(`/messages/${id}`, { body })).data;
}

export async function removeMessage(id: string): Promise<Message> {
  return (await api.delete<Message>(`/messages/${id}`)).data;
}

export async function postReaction(id: string, emoji: ReactionEmoji, reacted: boolean): Promise<Message> {
  return (await api.post<Message>(`/messages/${id}/reactions`, { emoji, reacted })).data;
}

export async function postConfirmation(id: string): Promise<void> {
  await api.post(`/messages/${id}/confirm`, {});
}

export async function fetchReach(id: string): Promise<Reach> {
  return (await api.get<Reach>(`/messages/${id}/reach`)).data;
}
