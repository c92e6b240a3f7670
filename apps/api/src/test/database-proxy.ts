import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { onTestFinished } from "vitest";

/** "down" resets connections, as a restart does; "silent" drops their bytes, as a failed network does. */
type ProxyMode = "up" | "down" | "silent";

/** Starts a TCP proxy to the database at `databaseUrl` for the current test. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = "up";

  function forwardBytes(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on("data", (chunk) => mode === "up" && destination.write(chunk));
    source.on("error", () => destination.destroy());
    source.on("close", () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  function setMode(newMode: ProxyMode) {
    mode = newMode;
    if (mode === "down") for (const socket of sockets) socket.destroy();
  }

  const server = createServer((client) => {
    if (mode === "down") return void client.destroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    forwardBytes(client, upstream);
    forwardBytes(upstream, client);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    setMode("down");
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url: url.href, setMode };
}
