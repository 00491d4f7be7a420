// Keeps the app's own files, and never any data, so that it opens with no connection.

const PAGE = '/';
const PAGE_WAIT_MS = 4000;
// About two releases' worth.
const MAX_FILES = 30;

const openCache = () => caches.open('app');

// These carry a hash of their content in their names, so a copy is never stale.
const isBuiltFile = (url) =>
  ['/_expo/static/', '/assets/'].some((folder) => url.startsWith(location.origin + folder));

async function keepFile(cache, url) {
  const response = (await cache.match(url)) ?? (await fetch(url, { cache: 'force-cache' }));
  // A host answers for a file that is gone with the page.
  if (!response.ok || response.headers.get('content-type')?.includes('html'))
    throw new Error(`${url} is gone.`);
  // Putting it again makes it the newest entry.
  await cache.put(url, response);
}

async function keepLoaded(urls) {
  const cache = await openCache();
  await Promise.all(urls.map((url) => keepFile(cache, url)));
  await cache.add(PAGE);
  const oldest = (await cache.keys()).slice(0, -MAX_FILES);
  await Promise.all(oldest.map((request) => cache.delete(request)));
}

async function freshPageOrKept(request) {
  const fresh = fetch(request);
  const kept = await caches.match(PAGE);
  if (!kept) return fresh;
  return Promise.race([
    fresh.catch(() => kept),
    new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS, kept)),
  ]);
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('message', (event) => {
  const urls = event.data.filter(isBuiltFile);
  if (urls.length) event.waitUntil(keepLoaded(urls));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(freshPageOrKept(request));
  else if (isBuiltFile(request.url))
    event.respondWith(caches.match(request.url).then((kept) => kept ?? fetch(request)));
});
