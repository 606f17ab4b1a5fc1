import type { Directory, Page, Person } from "@business-messaging/contract";
import { api } from "./api";

/** Gives `held` itself where that is still current. */
export async function fetchDirectory(held: Directory | null): Promise<Directory> {
  const { status, data } = await api.get<Directory>("/directory", { params: { version: held?.version } });
  return held && status === 204 ? held : data;
}

export async function searchPeople(params: { q: string; channelId?: string }): Promise<Person[]> {
  return (await api.get<Page<Person>>("/people", { params })).data.items;
}
