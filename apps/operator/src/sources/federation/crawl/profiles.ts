import type { ImportRecord } from "../../../import/records";
import { isWalkover } from "../matches/walkover";
import type { ProfilePage } from "../parsers/profile-page";
import { readProfile, type ListedAthlete } from "../site/profile-reader";
import type { CrawlContext } from "./crawl-context";
import type { ProfileState } from "./crawl-state";
import { SkipTracker, type SkippableUnit } from "./skip-tracker";

function formatLocation(athleteId: number): string {
  return `Profile ${athleteId}`;
}

function createProfileRecords(athleteId: number, profile: ProfilePage): ImportRecord[] {
  const { name, state, events, unreadableRows } = profile;
  const location = formatLocation(athleteId);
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

function stageProfile(
  context: CrawlContext,
  profile: ProfileState,
  records: ImportRecord[],
): Promise<void> {
  return context.stageUnit({ key: `profile:${profile.athleteId}`, records, state: { profile } });
}

function createProfileUnit(context: CrawlContext, athleteId: number): SkippableUnit {
  return {
    location: formatLocation(athleteId),
    isKnownFaulty: context.published.profiles.get(athleteId)?.rating === null,
    stageAsSkipped: async () => {
      // A resumed copy stays: its rating is outdated, so the next run reads the profile anyway.
      if (context.resumed.profiles.has(athleteId)) return;
      await stageProfile(context, { athleteId, rating: null }, []);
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
    await tracker.readUnit(createProfileUnit(context, athlete.id), async () => {
      const records = createProfileRecords(athlete.id, await readProfile(context.client, athlete));
      await stageProfile(context, { athleteId: athlete.id, rating }, records);
      return "read";
    });
    context.reportProgress({
      phase: "Profiles",
      completedCount: index + 1,
      totalCount: dueProfiles.length,
    });
  }
  tracker.assertFewSkipped();
}
