import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const key = "session.token";

export function readToken(): Promise<string | null> {
  return getItemAsync(key);
}

export function writeToken(token: string | null): Promise<void> {
  return token ? setItemAsync(key, token) : deleteItemAsync(key);
}
