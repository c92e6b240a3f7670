import type { ImportRecord } from "../../../import/records";
import { isWalkover } from "../matches/walkover";
import type { ProfilePage } from "../parsers/profile-page";
import { readProfile, type ListedAthlete } from "../site/profile-reader";
import type { CrawlContext } from "./crawl-context";
import { SkipTracker, type SkippableTask } from "./skip-tracker";

function createProfileRecords(
  location: string,
  athleteId: number,
  profile: ProfilePage,
): ImportRecord[] {
  const { name, state, events, unreadableRows } = profile;
  const matches = profile.matches.map((match) =>
    isWalkover(match) ? { ...match, sets: [] } : match,
  );
  const rejections = unreadableRows.map((row): ImportRecord => ({
    kind: "rejection",
    location: `${location}, ${row}`,
    cause: "cells are not in the known format",
  }));
  return [
    { kind: "profile", location, athleteId, name, state: state ?? undefined, events, matches },
    ...rejections,
  ];
}

function createProfileTask(
  context: CrawlContext,
  athlete: ListedAthlete,
  rating: number,
): SkippableTask {
  const athleteId = athlete.id;
  const key = `profile:${athleteId}`;
  const location = `Profile ${athleteId}`;
  return {
    location,
    isKnownFaulty: context.published.profiles.get(athleteId)?.rating === null,
    run: async () => {
      const records = createProfileRecords(
        location,
        athleteId,
        await readProfile(context.client, athlete),
      );
      await context.stageUnit({ key, records, state: { profile: { athleteId, rating } } });
    },
    onSkip: async () => {
      // A resumed copy stays: its rating is outdated, so the next run reads the profile anyway.
      if (context.resumedUnits.has(key)) return;
      await context.stageUnit({
        key,
        records: [],
        state: { profile: { athleteId, rating: null } },
      });
    },
  };
}

/** Stages the profile of each athlete who is new, or whose rating changed since it was read. */
export async function stageProfiles(
  context: CrawlContext,
  athletes: readonly ListedAthlete[],
): Promise<void> {
  const { published, resumed } = context;
  const ratings = await context.getStagedRatings();
  const dueProfiles = athletes.flatMap((athlete) => {
    const rating = ratings.get(athlete.id);
    const lastRead = resumed.profiles.get(athlete.id) ?? published.profiles.get(athlete.id);
    return rating === undefined || rating === lastRead?.rating ? [] : [{ athlete, rating }];
  });
  const resumedProfiles = [...resumed.profiles.values()].filter(({ rating }) => rating !== null);
  const tracker = new SkipTracker(context, "profiles", resumedProfiles.length);
  for (const [index, { athlete, rating }] of dueProfiles.entries()) {
    await tracker.runTask(createProfileTask(context, athlete, rating));
    context.reportProgress({
      phase: "Profiles",
      completedCount: index + 1,
      totalCount: dueProfiles.length,
    });
  }
  tracker.assertFewSkipped();
}
