// Keeps the app's own files, so that it starts with no server. It never sees or keeps anyone's data.
const cacheName = "app-files";
const pageUrl = self.registration.scope;
const patienceMs = 3000;

/** These names hold a hash of the content, so a kept copy is never stale. */
const isAppFile = (url) => url.startsWith(`${pageUrl}_expo/`) || url.startsWith(`${pageUrl}assets/`);

/** Every screen is the same page. A changed one is a new release, whose files replace the old. */
async function fetchPage() {
  const response = await fetch(pageUrl, { cache: "no-cache" });
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  const kept = await caches.match(pageUrl);
  if (kept && (await kept.text()) !== (await response.clone().text())) await caches.delete(cacheName);
  await (await caches.open(cacheName)).put(pageUrl, response.clone());
  return response;
}

/** The server's page, or the kept one when the server is down or slow. */
async function openPage(request) {
  const kept = await caches.match(pageUrl);
  if (!kept) return fetchPage().catch(() => fetch(request));
  const afterWaiting = new Promise((resolve) => setTimeout(resolve, patienceMs, kept));
  return Promise.race([fetchPage().catch(() => kept), afterWaiting]);
}

async function keepFile(url) {
  const cache = await caches.open(cacheName);
  if (!(await cache.match(url))) await cache.add(url);
}

/** Chromium compiles a script that is kept during the install here and now. Any other holds up the page's next start. */
async function install() {
  const page = await (await fetchPage()).text();
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => new URL(path, pageUrl).href);
  await Promise.allSettled(scripts.map(keepFile));
  await self.skipWaiting();
}

self.addEventListener("install", (event) => event.waitUntil(install()));

self.addEventListener("message", (event) =>
  event.waitUntil(Promise.allSettled(event.data.filter(isAppFile).map(keepFile))),
);

self.addEventListener("fetch", (event) => {
  const { request } = event;
  if (request.mode === "navigate") event.respondWith(openPage(request));
  else if (isAppFile(request.url)) {
    event.respondWith(caches.match(request, { ignoreVary: true }).then((kept) => kept ?? fetch(request)));
  }
});
