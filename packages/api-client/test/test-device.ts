import { createElement } from "react";
import { act, create, type ReactTestRenderer } from "react-test-renderer";
import { onTestFinished, vi } from "vitest";
import {
  DataClient,
  DataClientProvider,
  SavedDataScope,
  useRefreshScope,
  useSavedDataNotice,
} from "../src";
import { FakeApi } from "./fake-api";
import { createMemoryStorage } from "./memory-storage";

vi.stubGlobal("IS_REACT_ACT_ENVIRONMENT", true);
vi.stubGlobal("IS_REACT_NATIVE_TEST_ENVIRONMENT", true);

export const START_TIME = Date.UTC(2025, 2, 10, 12);
export const HOUR_MS = 60 * 60 * 1000;

/** Advances the fake clock in steps, so that React renders between timers. */
export async function advanceTime(durationMs: number) {
  const stepCount = 20;
  for (let step = 0; step < stepCount; step += 1) {
    await act(() => vi.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

/** Long enough to restore or fetch a screen's data, and too short for background downloads. */
const waitForScreen = () => advanceTime(100);
export const waitForDownloads = () => advanceTime(2000);
export const waitForTimeout = () => advanceTime(10_000);

export async function runAction(action: () => unknown) {
  await act(async () => void action());
  await waitForScreen();
}

/** A phone with the app running on a fake clock. Its storage outlives `restartApp`. */
export class TestDevice {
  readonly api = new FakeApi();
  readonly storage = createMemoryStorage();
  client!: DataClient;
  private stopPolling!: () => void;
  private screens: ReactTestRenderer[] = [];

  constructor() {
    vi.useFakeTimers({ now: START_TIME });
    this.startApp();
    onTestFinished(async () => {
      await this.stopApp();
      vi.useRealTimers();
    });
  }

  /** Renders a screen that calls `useData`. `results` has the result of every render. */
  async openScreen<Result>(useData: () => Result) {
    const screen = {
      results: [] as Result[],
      get result() {
        return this.results.at(-1)!;
      },
      notice: { isOffline: false, savedAt: null as number | null },
      pullToRefresh: async () => {},
    };
    function TestScreen() {
      screen.results.push(useData());
      Object.assign(screen, { notice: useSavedDataNotice(), pullToRefresh: useRefreshScope() });
      return null;
    }
    const children = createElement(SavedDataScope, null, createElement(TestScreen));
    await runAction(() =>
      this.screens.push(
        create(createElement(DataClientProvider, { client: this.client }, children)),
      ),
    );
    return screen;
  }

  /** Closes the screen that was opened last. */
  closeScreen() {
    return runAction(() => this.screens.pop()?.unmount());
  }

  async setAirplaneMode(isEnabled: boolean) {
    this.api.setFault(isEnabled ? "network failure" : undefined);
    await runAction(() => this.client.synchronizer.setDeviceOnline(!isEnabled));
  }

  async restartApp({ afterMs = 0 } = {}) {
    await this.stopApp();
    vi.setSystemTime(Date.now() + afterMs);
    this.api.requestedPaths = [];
    this.startApp();
  }

  async restartInAirplaneMode({ afterMs = 0 } = {}) {
    this.api.setFault("network failure");
    await this.restartApp({ afterMs });
    await this.setAirplaneMode(true);
  }

  async listSavedKeys() {
    return (await this.client.cacheStore.listEntries()).map((entry) => entry.key);
  }

  private startApp() {
    const { storage, api } = this;
    const baseUrl = "https://server.test/api";
    this.client = new DataClient({ baseUrl, storage, fetch: api.fetch, now: () => Date.now() });
    this.stopPolling = this.client.synchronizer.startPolling();
  }

  private async stopApp() {
    await act(async () => this.screens.splice(0).forEach((screen) => screen.unmount()));
    this.stopPolling();
    this.client.queryClient.clear();
  }
}
