import { join } from "node:path";
import { generateSW } from "workbox-build";

/** Writes the `sw.js` that precaches the web app in `webDirectory`. */
export async function generateServiceWorker(webDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: webDirectory,
    globPatterns: ["**/*.{html,js,css,woff2,png,ico,webmanifest}"],
    // The default skips node_modules, a directory name that Expo uses for exported assets.
    globIgnores: [],
    // These names carry a content hash, so precaching can reuse the browser's HTTP cache.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 8_000_000,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/api\//],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(webDirectory, "sw.js"),
  });
  // A warning means that a file was left out, so the app would not start offline.
  if (warnings.length > 0) throw new Error(`generateSW warnings: ${warnings.join("; ")}`);
}
