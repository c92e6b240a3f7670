import { once } from "node:events";
import { connect } from "node:net";
import { expect, onTestFinished, test, vi } from "vitest";
import { listen, MAX_PIPELINED_REQUESTS, type RequestHandler } from "./listen";

test("closes a connection that pipelines more requests than the limit", async () => {
  const handleRequest = vi.fn<RequestHandler>();
  const { port, close } = await listen(handleRequest, 0, "127.0.0.1");
  onTestFinished(close);

  const socket = connect(port, "127.0.0.1").resume();
  socket.write("GET / HTTP/1.1\r\nHost: localhost\r\n\r\n".repeat(100));
  await once(socket, "close");
  expect(handleRequest).toHaveBeenCalledTimes(MAX_PIPELINED_REQUESTS);
});
