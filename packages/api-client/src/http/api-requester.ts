import type { ApiRoutes } from "@set-a-set/api";
import { hc } from "hono/client";
import * as v from "valibot";
import { sleep } from "../sleep";
import type { ConnectivityStore } from "./connectivity";

export type Api = ReturnType<typeof hc<ApiRoutes>>;

const apiErrorSchema = v.object({ error: v.object({ code: v.string(), message: v.string() }) });

export interface ApiRequest<Data> {
  send: (api: Api) => Promise<{
    status: number;
    json: () => Promise<NoInfer<Data> | v.InferOutput<typeof apiErrorSchema>>;
  }>;
  /** Rejects a captive portal's response, and a saved copy in an older shape. */
  schema: v.GenericSchema<Data>;
  /** Replaces the request timeout once a 200 status has arrived, for a large body. */
  bodyTimeoutMs?: number;
}

export type ApiResult<Data> = { kind: "found"; data: Data } | { kind: "not-found" };

export interface ApiRequesterOptions {
  /** The API's address, `/api` included. */
  baseUrl: string;
  fetch: typeof fetch;
}

/** Covers both attempts of a request. */
const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 400;

/** Aborts `signal` and rejects `expiry` when its timeout elapses. */
class Deadline {
  private readonly controller = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;
  readonly signal = this.controller.signal;
  readonly expiry = new Promise<never>((_resolve, reject) => {
    this.signal.addEventListener("abort", () => reject(new Error("Request timed out")));
  });

  start(timeoutMs: number): void {
    this.cancel();
    this.timer = setTimeout(() => this.controller.abort(), timeoutMs);
  }

  cancel(): void {
    clearTimeout(this.timer);
  }
}

/** Sends requests to the API, and records in `connectivity` whether it responds. */
export class ApiRequester {
  constructor(
    private readonly options: ApiRequesterOptions,
    private readonly connectivity: ConnectivityStore,
  ) {}

  /** Rejects on a timeout, a network failure, or any response but the API's own 200 or 404. */
  async sendRequest<Data>(request: ApiRequest<Data>): Promise<ApiResult<Data>> {
    const deadline = new Deadline();
    deadline.start(REQUEST_TIMEOUT_MS);
    try {
      const result = await Promise.race([this.sendWithRetry(request, deadline), deadline.expiry]);
      this.connectivity.setState({ isOffline: false });
      return result;
    } catch (error) {
      this.connectivity.setState({ isOffline: true });
      throw error;
    } finally {
      deadline.cancel();
    }
  }

  private async sendWithRetry<Data>(
    request: ApiRequest<Data>,
    deadline: Deadline,
  ): Promise<ApiResult<Data>> {
    try {
      return await this.sendOnce(request, deadline);
    } catch (error) {
      if (deadline.signal.aborted || !this.connectivity.getState().isDeviceOnline) throw error;
      await sleep(RETRY_DELAY_MS);
      return this.sendOnce(request, deadline);
    }
  }

  private async sendOnce<Data>(
    request: ApiRequest<Data>,
    deadline: Deadline,
  ): Promise<ApiResult<Data>> {
    const { baseUrl, fetch } = this.options;
    const api = hc<ApiRoutes>(baseUrl, { fetch, init: { signal: deadline.signal } });
    const response = await request.send(api);
    if (response.status === 200 && request.bodyTimeoutMs) deadline.start(request.bodyTimeoutMs);

    const body: unknown = await response.json();
    if (response.status === 200 && v.is(request.schema, body)) return { kind: "found", data: body };
    if (response.status === 404 && v.is(apiErrorSchema, body)) return { kind: "not-found" };
    throw new Error(`Unexpected response with status ${response.status}`);
  }
}
