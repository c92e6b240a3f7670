import { IncomingMessage } from "node:http";
import { Socket } from "node:net";
import { expect, test } from "vitest";
import { createClientKeyResolver } from "./client-address";

test("a request whose socket has no address still gets a key", () => {
  const getClientKey = createClientKeyResolver(["loopback"]);
  expect(getClientKey(new IncomingMessage(new Socket()))).toBe("disconnected");
});
