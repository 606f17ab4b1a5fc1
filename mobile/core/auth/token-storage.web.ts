const key = "session.token";

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function writeToken(token: string | null): Promise<void> {
  if (token) localStorage.setItem(key, token);
  else localStorage.removeItem(key);
}
