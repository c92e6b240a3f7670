import { once } from "node:events";
import { createServer, request } from "node:http";
import { afterAll, afterEach, beforeEach, describe, expect, it } from "vitest";
import { getLoopbackOrigin, startListening, stopListening } from "../http-server";
import { Gateway } from "./gateway";

const apiServer = createServer((_request, response) => response.end("api"));
const webServer = createServer((_request, response) => response.end("web"));
webServer.on("upgrade", (_request, socket) => {
  socket.end(
    "HTTP/1.1 101 Switching Protocols\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n",
  );
});
const targets = {
  apiOrigin: getLoopbackOrigin(await startListening(apiServer)),
  webOrigin: getLoopbackOrigin(await startListening(webServer)),
};

let gateway: Gateway;

beforeEach(async () => {
  gateway = new Gateway(targets);
  await gateway.start();
});
afterEach(() => gateway.stop());
afterAll(() => Promise.all([stopListening(apiServer), stopListening(webServer)]));

async function fetchText(path: string, init?: RequestInit) {
  return (await fetch(gateway.origin + path, init)).text();
}

describe("Gateway", () => {
  it.each([
    ["/api/health", "api"],
    ["/athletes/1", "web"],
  ])("sends %s to the %s server", async (path, expected) => {
    expect(await fetchText(path)).toBe(expected);
  });

  it("sends a websocket to the web server", async () => {
    const headers = { Connection: "Upgrade", Upgrade: "websocket" };
    const [response, socket] = await once(
      request(`${gateway.origin}/hot`, { headers }).end(),
      "upgrade",
    );
    socket.destroy();
    expect(response.statusCode).toBe(101);
  });

  it("holds an answer back while the API is slow", async () => {
    gateway.setApiFault("slow");
    const answer = fetchText("/api/health", { signal: AbortSignal.timeout(100) });
    await expect(answer).rejects.toMatchObject({ name: "TimeoutError" });
  });

  it("delivers a slow answer after the delay", async () => {
    gateway.setApiFault("slow", 10);
    expect(await fetchText("/api/health")).toBe("api");
  });

  it("drops the connection while the API is unreachable", async () => {
    gateway.setApiFault("unreachable");
    await expect(fetchText("/api/health")).rejects.toThrow("fetch failed");
  });

  it.each([
    ["server-error", 500, "application/json"],
    ["login-page", 200, "text/html; charset=utf-8"],
  ] as const)("answers %s with status %i and %s", async (fault, ...expected) => {
    gateway.setApiFault(fault);
    const { status, headers } = await fetch(`${gateway.origin}/api/health`);
    expect([status, headers.get("Content-Type")]).toEqual(expected);
  });

  it("serves the web app during an API fault", async () => {
    gateway.setApiFault("unreachable");
    expect(await fetchText("/")).toBe("web");
  });

  it("serves the same origin after a restart", async () => {
    const { origin } = gateway;
    await gateway.stop();
    await gateway.start();
    expect(await (await fetch(origin)).text()).toBe("web");
  });
});
