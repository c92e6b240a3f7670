import { hash } from "node:crypto";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestServer, shareTestServer } from "../test/test-server";

const api = shareTestServer();

const BUNDLE_PATH = "/_expo/static/js/web/entry-0123456789abcdef0123456789abcdef.js";
const IMAGE_PATH = "/assets/icon.0123456789abcdef0123456789abcdef@2x.png";
const SHELL = `<html><script>\r\nsetTheme()</script><script src="${BUNDLE_PATH}" defer></script></html>`;
const FILES = {
  "/index.html": SHELL,
  "/manifest.webmanifest": "{}",
  "/sw.js": "worker",
  [IMAGE_PATH]: "image",
  [BUNDLE_PATH]: "plain bundle",
  [`${BUNDLE_PATH}.br`]: "br bundle",
  [`${BUNDLE_PATH}.gz`]: "gzip bundle",
  "/../server.mjs": "outside the web directory",
};

let distDirectory: string;

beforeAll(async () => {
  distDirectory = await mkdtemp(join(tmpdir(), "set-a-set-web-"));
  for (const [urlPath, content] of Object.entries(FILES)) {
    const path = join(distDirectory, "web", urlPath);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, content);
  }
});
afterAll(() => rm(distDirectory, { recursive: true }));

async function requestWebPath(path: string, headers = {}) {
  const server = await startTestServer(api.databaseUrl, {
    webDirectory: join(distDirectory, "web"),
  });
  const response = await server.requestRaw(path, { headers });
  return { ...response, text: response.body.toString() };
}

test.each([
  "/",
  "/ranking",
  "/athletes/101/head-to-head?opponent=1.2",
  "/clubs/nipo-sp",
  "/no-such-route",
])("%s gets the app shell", async (path) => {
  expect(await requestWebPath(path)).toMatchObject({ status: 200, text: SHELL });
});

test.each([
  ["/", "text/html; charset=utf-8", "no-cache"],
  ["/index.html", "text/html; charset=utf-8", "no-cache"],
  ["/manifest.webmanifest", "application/manifest+json", "no-cache"],
  ["/sw.js", "text/javascript; charset=utf-8", "no-cache"],
  [BUNDLE_PATH, "text/javascript; charset=utf-8", "public, max-age=31536000, immutable"],
  [IMAGE_PATH, "image/png", "public, max-age=31536000, immutable"],
])("%s is %s with Cache-Control %s", async (path, contentType, cacheControl) => {
  expect((await requestWebPath(path)).headers).toMatchObject({
    "content-type": contentType,
    "cache-control": cacheControl,
  });
});

test.each(["br", "gzip"])("sends the precompressed %s file", async (encoding) => {
  expect(await requestWebPath(BUNDLE_PATH, { "accept-encoding": encoding })).toMatchObject({
    headers: { "content-encoding": encoding },
    text: `${encoding} bundle`,
  });
});

test("sends a file with no precompressed copy as it is", async () => {
  const { headers, text } = await requestWebPath(IMAGE_PATH, { "accept-encoding": "br" });
  expect([headers["content-encoding"], text]).toEqual([undefined, "image"]);
});

test("the shell revalidates with 304", async () => {
  const { headers } = await requestWebPath("/");
  expect(await requestWebPath("/", { "if-none-match": headers.etag })).toMatchObject({
    status: 304,
  });
});

test.each([
  "/missing.js",
  "/_expo/static/missing",
  "/assets/missing",
  "/.env",
  "/../server.mjs",
  "/%2e%2e%2fserver.mjs",
  "/api",
  "/api/unknown",
])("%s is a 404", async (path) => {
  expect(await requestWebPath(path)).toMatchObject({
    status: 404,
    headers: { "cache-control": "no-store" },
  });
});

test("the CSP allows the inline script by the hash that a browser computes", async () => {
  const { headers } = await requestWebPath("/");
  expect(headers["content-security-policy"]).toContain(
    `script-src 'self' 'sha256-${hash("sha256", "\nsetTheme()", "base64")}';`,
  );
});

test("the CSP does not upgrade requests, so the app works over plain HTTP", async () => {
  const { headers } = await requestWebPath("/");
  expect(headers["content-security-policy"]).not.toContain("upgrade-insecure-requests");
});
