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

/** An "empty" unit, such as an event with no result yet, is no evidence that parsing works. */
export type ReadOutcome = "read" | "empty";

export interface SkippableUnit {
  location: string;
  /** A fault that a published run already reported must not fail every later run. */
  isKnownFaulty: boolean;
  stageAsSkipped: () => Promise<void>;
}

/** Reports a unit that the next run will try again. `unitLabel` is plural, such as "profiles". */
export async function reportSkip(
  context: CrawlContext,
  unitLabel: string,
  location: string,
  error: SiteError,
): Promise<void> {
  await context.reject({ location, cause: `skipped until the next run: ${error.message}` });
  context.addCount(`${unitLabel} skipped`);
}

/** Skips and reports the faulty units of one phase, and fails the run when they are many. */
export class SkipTracker {
  private skippedCount = 0;
  private consecutiveSkipCount = 0;
  private lastCause = "";

  constructor(
    private readonly context: CrawlContext,
    private readonly unitLabel: string,
    /** Starts at the number of resumed units, since a resumed run meets the faulty ones first. */
    private readCount: number,
  ) {}

  async readUnit(
    unit: SkippableUnit,
    read: () => Promise<ReadOutcome>,
  ): Promise<ReadOutcome | "skipped"> {
    try {
      const outcome = await read();
      if (outcome === "read") this.readCount++;
      this.consecutiveSkipCount = 0;
      return outcome;
    } catch (error) {
      if (!(error instanceof SiteError)) throw error;
      await this.skipUnit(unit, error);
      return "skipped";
    }
  }

  /** Call at the end of the phase. */
  assertFewSkipped(minSkippedCount = MIN_SKIPS_TO_FAIL): void {
    const { skippedCount, unitLabel, lastCause } = this;
    const totalCount = skippedCount + this.readCount;
    if (skippedCount >= minSkippedCount && skippedCount > totalCount * MAX_SKIPPED_SHARE) {
      throw new ImportError(
        `${skippedCount} of ${totalCount} ${unitLabel} could not be read. Last cause: ${lastCause}`,
      );
    }
  }

  private async skipUnit(unit: SkippableUnit, error: SiteError): Promise<void> {
    await reportSkip(this.context, this.unitLabel, unit.location, error);
    await unit.stageAsSkipped();
    if (!unit.isKnownFaulty) {
      this.skippedCount++;
      this.lastCause = error.message;
    }
    this.assertFewSkipped(MIN_SKIPS_TO_FAIL_EARLY);
    this.consecutiveSkipCount++;
    if (this.consecutiveSkipCount % CONSECUTIVE_SKIPS_PER_HEALTH_CHECK === 0) {
      await this.assertSiteHealthy();
    }
  }

  /** Tells an outage from a series of faulty units, by requesting a page that is known to work. */
  private async assertSiteHealthy(): Promise<void> {
    const { client } = this.context;
    await withErrorLocation(`The site went down while ${this.unitLabel} were being read`, () =>
      client.retryUnexpectedReply(async () =>
        parseListForm(await client.fetchText(RATING_ENDPOINT)),
      ),
    );
  }
}
