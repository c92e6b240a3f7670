import { ImportError } from "../../../import/import-error";
import { parseListForm } from "../parsers/list-page";
import { SiteError, withErrorLocation } from "../site-error";
import { RATING_ENDPOINT } from "../site/list-definitions";
import type { CrawlContext } from "./crawl-context";

const MAX_SKIPPED_SHARE = 0.2;
const MIN_SKIPS_TO_FAIL = 5;
// The share is noisy at the start of a phase, so stopping early takes more evidence.
const MIN_SKIPS_TO_FAIL_EARLY = 25;
const CONSECUTIVE_SKIPS_PER_HEALTH_CHECK = 5;

export interface SkippableTask {
  location: string;
  /** A fault that a published run already reported must not fail every later run. */
  isKnownFaulty: boolean;
  run: () => Promise<void>;
  onSkip: () => Promise<void>;
}

/** Skips and reports the faulty units of one phase, and fails the run when they are many. */
export class SkipTracker {
  private skippedCount = 0;
  private consecutiveSkipCount = 0;
  private lastFault = "";

  constructor(
    private readonly context: CrawlContext,
    private readonly unitLabel: string,
    /** Starts at the number of resumed units, since a resumed run meets the faulty ones first. */
    private succeededCount: number,
  ) {}

  async runTask(task: SkippableTask): Promise<void> {
    try {
      await task.run();
      this.succeededCount++;
      this.consecutiveSkipCount = 0;
    } catch (error) {
      if (!(error instanceof SiteError)) throw error;
      await this.skipTask(task, error);
    }
  }

  /** Call at the end of the phase. */
  assertFewSkipped(minSkippedCount = MIN_SKIPS_TO_FAIL): void {
    const totalCount = this.skippedCount + this.succeededCount;
    if (
      this.skippedCount >= minSkippedCount &&
      this.skippedCount > totalCount * MAX_SKIPPED_SHARE
    ) {
      throw new ImportError(
        `${this.skippedCount} of ${totalCount} ${this.unitLabel} could not be read. Last cause: ${this.lastFault}`,
      );
    }
  }

  private async skipTask(task: SkippableTask, error: SiteError): Promise<void> {
    await this.context.reject({
      location: task.location,
      cause: `skipped until the next run: ${error.message}`,
    });
    this.context.addCount(`skipped ${this.unitLabel}`);
    await task.onSkip();
    if (!task.isKnownFaulty) {
      this.skippedCount++;
      this.lastFault = error.message;
    }
    this.assertFewSkipped(MIN_SKIPS_TO_FAIL_EARLY);
    this.consecutiveSkipCount++;
    if (this.consecutiveSkipCount % CONSECUTIVE_SKIPS_PER_HEALTH_CHECK === 0)
      await this.assertSiteHealthy();
  }

  /** Tells an outage from a series of faulty units, by requesting a page that is known to work. */
  private async assertSiteHealthy(): Promise<void> {
    const { client } = this.context;
    await withErrorLocation(`The site went down while ${this.unitLabel} were being read`, () =>
      client.retryInNewSession(async () => parseListForm(await client.fetchText(RATING_ENDPOINT))),
    );
  }
}
