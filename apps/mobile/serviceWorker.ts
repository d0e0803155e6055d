import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

/** Every file of the web build. No answer of the API is ever kept here. */
declare const BUILT_FILES: PrecacheEntry[];

const SERVER_PAGES = /^\/(api|pay|print|sandbox\/pay)\b/;

// The page comes from the server while it answers, so a new release shows at the next visit.
const page = new NetworkOnly({
  networkTimeoutSeconds: 4,
  plugins: [new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
});

registerRoute(new NavigationRoute(page, { denylist: [SERVER_PAGES] }));
precacheAndRoute(BUILT_FILES);
