import type { CodeRequested, NewOrganization, SignedIn, User } from "@business-messaging/contract";
import { api } from "./api";

interface Attempt {
  email: string;
  device: string;
}

export async function logIn(attempt: Attempt & { password: string }): Promise<SignedIn> {
  return (await api.post<SignedIn>("/auth/login", attempt)).data;
}

export async function requestCode(email: string): Promise<CodeRequested> {
  return (await api.post<CodeRequested>("/auth/code", { email })).data;
}

export async function redeemCode(attempt: Attempt & { code: string }): Promise<SignedIn> {
  return (await api.post<SignedIn>("/auth/code", attempt)).data;
}

export async function setUp(request: NewOrganization & { token: string; device: string }): Promise<SignedIn> {
  return (await api.post<SignedIn>("/setup", request)).data;
}

export async function logOut(token: string): Promise<void> {
  await api.post("/auth/logout", {}, { headers: { Authorization: `Bearer ${token}` } });
}

export async function fetchMe(): Promise<User> {
  return (await api.get<User>("/me")).data;
}

export async function updateMe(changes: { language: string }): Promise<User> {
  return (await api.patch<User>("/me", changes)).data;
}

export async function putPassword(request: { currentPassword?: string; password: string }): Promise<void> {
  await api.put("/me/password", request);
}

/** Fails unless a server answers at this origin. */
export async function checkServer(serverUrl: string): Promise<void> {
  await api.get("/health", { baseURL: serverUrl });
}
