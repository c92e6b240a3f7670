import { formatRankingLabel, RANKING_LISTS, RATING_LISTS } from "../list-codes";
import type { World, WorldAthlete } from "../world/types";
import type { ListKind } from "./request";

export interface ListRow {
  athlete: WorldAthlete;
  points: number;
}

export interface SiteList {
  code: number;
  label: string;
  selectRows: (world: World) => ListRow[];
}

export const SITE_LISTS: Record<ListKind, SiteList[]> = {
  "rating-list": RATING_LISTS.map(({ code, gender, category }) => ({
    code,
    label: `Rating ${category} ${gender === "M" ? "Masculino" : "Feminino"}`,
    selectRows: (world) =>
      world.athletes
        .filter(
          (athlete) => athlete.listed && athlete.gender === gender && athlete.category === category,
        )
        .sort((left, right) => right.rating - left.rating || left.id - right.id)
        .map((athlete) => ({ athlete, points: athlete.rating })),
  })),
  "ranking-list": RANKING_LISTS.map((list) => ({
    code: list.code,
    label: formatRankingLabel(list),
    selectRows: (world) =>
      world.rankings
        .filter((row) => row.gender === list.gender && row.division === list.division)
        .flatMap(({ athleteId, points }) => {
          const athlete = world.athletes.find(({ id }) => id === athleteId);
          return athlete ? [{ athlete, points }] : [];
        }),
  })),
};
