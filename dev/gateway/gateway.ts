import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { Duplex } from "node:stream";
import { createProxyServer, proxyUpgrade } from "httpxy";
import { getLoopbackOrigin, LOOPBACK_HOST, startListening, stopListening } from "../http-server";
import { applyApiFault, DEFAULT_SLOW_DELAY_MS, type ApiFault } from "./api-faults";

export interface GatewayTargets {
  apiOrigin: string;
  /** Receives every path outside `/api`, and all websockets. */
  webOrigin: string;
}

/** Serves the app and the API on one origin, and injects faults into the API's answers. */
export class Gateway {
  /** May be replaced while the gateway runs. */
  targets: GatewayTargets;
  readonly #proxy = createProxyServer({});
  readonly #server = createServer((request, response) => this.#handleRequest(request, response));
  readonly #websockets = new Set<Duplex>();
  readonly #host: string;
  #port: number;
  #fault: ApiFault = "none";
  #slowDelayMs = DEFAULT_SLOW_DELAY_MS;

  constructor(targets: GatewayTargets, port = 0, host = LOOPBACK_HOST) {
    this.targets = targets;
    this.#port = port;
    this.#host = host;
    this.#server.on("upgrade", (request, socket, head) =>
      this.#handleUpgrade(request, socket, head),
    );
  }

  get origin(): string {
    return getLoopbackOrigin(this.#port);
  }

  setApiFault(fault: ApiFault, slowDelayMs = DEFAULT_SLOW_DELAY_MS): void {
    this.#fault = fault;
    this.#slowDelayMs = slowDelayMs;
  }

  /** After `stop`, it listens on the same port again, so that a browser keeps its storage. */
  async start(): Promise<void> {
    if (this.#server.listening) return;
    this.#port = await startListening(this.#server, this.#port, this.#host);
  }

  async stop(): Promise<void> {
    for (const socket of this.#websockets) socket.destroy();
    if (this.#server.listening) await stopListening(this.#server);
  }

  #handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const forwardRequest = (target: string): void => {
      this.#proxy.web(request, response, { target }).catch(() => response.destroy());
    };
    if (request.url?.startsWith("/api/")) {
      applyApiFault(this.#fault, this.#slowDelayMs, response, () =>
        forwardRequest(this.targets.apiOrigin),
      );
    } else {
      forwardRequest(this.targets.webOrigin);
    }
  }

  #handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void {
    this.#websockets.add(socket);
    socket.once("close", () => this.#websockets.delete(socket));
    proxyUpgrade(this.targets.webOrigin, request, socket, head).catch(() => socket.destroy());
  }
}
