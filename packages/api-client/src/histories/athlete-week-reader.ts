import { createAthleteWeek, type AthleteWeek } from "@set-a-set/domain";
import pLimit from "p-limit";
import * as v from "valibot";
import { shallow } from "zustand/vanilla/shallow";
import { LIST_KEY_PREFIX } from "../directory/directory-query";
import type { CopyPersister } from "../queries/copy-persister";
import { createHistoryQuery } from "../queries/definitions";
import type { CopyDefinition, CopyStamp } from "../queries/saved-query";
import { athleteWeekSchema, copyStampSchema, createListSchema } from "../queries/schemas";

/** Identifies one version of a saved history. */
export interface HistoryVersion {
  athleteId: string;
  writeId: string;
}

/** A week, with the stamp and the `writeId` of the history that it was derived from. */
export interface DerivedWeek extends CopyStamp {
  writeId: string;
  week: AthleteWeek;
}

// The key of a list, because lists are removed when an athlete is hidden.
export const derivedWeeksCopy: CopyDefinition<DerivedWeek[]> = {
  key: `${LIST_KEY_PREFIX}athlete-weeks`,
  schema: createListSchema(
    v.object({ ...copyStampSchema.entries, writeId: v.string(), week: athleteWeekSchema }),
  ),
};

/**
 * Derives athletes' weeks from their saved histories. Decoding 50 histories takes seconds, so the
 * weeks are saved too, and a history is decoded again only after it changes.
 */
export class AthleteWeekReader {
  private readonly runExclusive = pLimit(1);
  private derivedWeeks: DerivedWeek[] | undefined;

  constructor(
    private readonly persister: CopyPersister,
    private readonly now: () => number,
  ) {}

  /** Leaves out a history that is unreadable or no longer saved. */
  readWeeks(versions: readonly HistoryVersion[]): Promise<DerivedWeek[]> {
    return this.runExclusive(async () => {
      this.derivedWeeks ??= (await this.persister.readCopy(derivedWeeksCopy))?.data ?? [];
      const previous = this.derivedWeeks;
      const current: DerivedWeek[] = [];
      for (const version of versions) {
        const derivedWeek =
          previous.find(({ writeId }) => writeId === version.writeId) ??
          (await this.deriveWeek(version));
        if (derivedWeek) current.push(derivedWeek);
      }
      this.derivedWeeks = current;
      const isChanged = !shallow(current, previous);
      if (isChanged && current.length > 0) this.saveWeeks(current);
      return current;
    });
  }

  private async deriveWeek({
    athleteId,
    writeId,
  }: HistoryVersion): Promise<DerivedWeek | undefined> {
    const history = await this.persister.readCopy(createHistoryQuery(athleteId));
    if (!history) return undefined;
    const { savedAt, dataVersion, data } = history;
    return { savedAt, dataVersion, writeId, week: createAthleteWeek(data) };
  }

  private saveWeeks(data: DerivedWeek[]): void {
    // A new directory removes the copy unless every week has that directory's version.
    const [dataVersion = null, ...otherVersions] = new Set(data.map((week) => week.dataVersion));
    const stamp = {
      savedAt: this.now(),
      dataVersion: otherVersions.length === 0 ? dataVersion : null,
    };
    void this.persister.saveCopy(derivedWeeksCopy, { kind: "found", data, ...stamp });
  }
}
