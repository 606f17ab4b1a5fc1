const key = "session.token";

// Another tab signed in or out: this one must not go on showing the member before.
addEventListener("storage", (change) => {
  if (change.key === key || change.key === null) location.reload();
});

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function writeToken(token: string | null): Promise<void> {
  if (token) localStorage.setItem(key, token);
  else localStorage.removeItem(key);
}
