// Keeps the web app's own files, so that it opens with no network. It never answers for the API.
import { matchPrecache, precacheAndRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

/** On a connection that neither answers nor fails, the kept page is shown after this long. */
const PATIENCE_MS = 4000;

// The server is always asked for the page first, so a new release is used as soon as the app is next opened.
registerRoute(
  new NavigationRoute(async ({ request }) => {
    const fresh = fetch(request);
    const timeout = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
    const answer = await Promise.race([fresh.catch(() => undefined), timeout]);
    // A proxy answers 502 for a server that is down.
    return answer && answer.status < 500 ? answer : ((await matchPrecache("index.html")) ?? fresh);
  }),
);

// The build fills in the list, so each release has a different worker, which replaces the last one and its files.
precacheAndRoute(self.APP_FILES);
self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));
