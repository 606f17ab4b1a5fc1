import type { Directory, Page, Person } from "@business-messaging/contract";
import { api } from "./api";

export async function fetchDirectory(): Promise<Directory> {
  return (await api.get<Directory>("/directory")).data;
}

export async function searchPeople(params: { q: string; channelId?: string }): Promise<Person[]> {
  return (await api.get<Page<Person>>("/people", { params })).data.items;
}
