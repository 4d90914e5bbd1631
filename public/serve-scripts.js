// Part of the service worker. For a precached script, Chromium loads bytecode for every function
// in it. For one in the HTTP cache it loads only the functions that have run, which starts faster.

async function readScript(request) {
  const options = { cache: 'only-if-cached', mode: 'same-origin' };
  const response = await fetch(request.url, options).catch(() => undefined);
  if (response?.ok) return response;
  return (await caches.match(request)) ?? fetch(request);
}

self.addEventListener('fetch', (event) => {
  if (event.request.destination === 'script') event.respondWith(readScript(event.request));
});
