import { sql, type RawBuilder } from "kysely";
import { anonymizeMatchId } from "../hiding/anonymous-match-id";
import { SIDE_A, SIDE_B, type SideColumns } from "../publish/matches/side-columns";

export interface ExportFile {
  fileName: string;
  /** Each column's SQL expression, in the order of the header. */
  columns: Record<string, RawBuilder<unknown>>;
  /** The rest of the query, with a total order. */
  source: RawBuilder<unknown>;
}

const HIDDEN_IDS = sql`(select athlete_id from hidden_athletes)`;
const CLUB_LABEL = sql`clubs.name || coalesce(' - ' || clubs.state, '')`;

function isHidden({ athleteId, unlistedId }: SideColumns): RawBuilder<boolean> {
  return sql`coalesce(${sql.id(athleteId)}, ${sql.id(unlistedId)}) in ${HIDDEN_IDS}`;
}

function selectUnlessHidden(side: SideColumns, column: string): RawBuilder<unknown> {
  return sql`case when ${isHidden(side)} then null else ${sql.id(column)} end`;
}

function selectSideDetails(side: SideColumns): ExportFile["columns"] {
  const columns = [side.name, side.ratingBefore, side.ratingChange, side.ratedWeek];
  return Object.fromEntries(columns.map((column) => [column, selectUnlessHidden(side, column)]));
}

const ATHLETES_FILE: ExportFile = {
  fileName: "athletes.csv",
  columns: {
    federation_id: sql`athletes.id`,
    name: sql`athletes.name`,
    gender: sql`gender`,
    club: CLUB_LABEL,
    state: sql`athletes.state`,
    category: sql`category`,
    rating: sql`rating`,
    active: sql`active::text`,
    // Without it, an import in a later week would add a snapshot.
    week: sql`(select max(week_start) from rating_snapshots where athlete_id = athletes.id)`,
  },
  source: sql`
    from athletes left join clubs on clubs.id = club_id
    where athletes.id not in ${HIDDEN_IDS} order by athletes.id
  `,
};

const CLUBS_FILE: ExportFile = {
  fileName: "clubs.csv",
  columns: {
    // An import removes one suffix, so a name that itself ends in its state needs a second.
    name: sql`case when name ~* ('[-–(] ?' || state || ' ?\\)?$') then ${CLUB_LABEL} else name end`,
    state: sql`state`,
    city: sql`city`,
  },
  // A club whose only members are hidden would point to them.
  source: sql`
    from clubs where id not in (
      select club_id from athletes where club_id is not null
      group by club_id having bool_and(id in ${HIDDEN_IDS})
    )
    order by id
  `,
};

const MATCHES_FILE: ExportFile = {
  fileName: "matches.csv",
  columns: {
    match_id: sql`
      case when ${isHidden(SIDE_A)} or ${isHidden(SIDE_B)}
      then ${anonymizeMatchId(sql`matches.id`)} else matches.id end
    `,
    event_id: sql`competition_id`,
    competition: sql`competitions.name`,
    level: sql`level`,
    event_category: sql`event_category`,
    phase: sql`phase`,
    date: sql`date`,
    athlete_a: selectUnlessHidden(SIDE_A, SIDE_A.athleteId),
    athlete_b: selectUnlessHidden(SIDE_B, SIDE_B.athleteId),
    sets: sql`
      case when walkover then 'W.O.' else (
        select string_agg(a || '-' || b, ' ') from unnest(points_a, points_b) as points (a, b)
      ) end
    `,
    sets_a: sql`sets_a`,
    sets_b: sql`sets_b`,
    winner: sql`winner_side`,
    ...selectSideDetails(SIDE_A),
    ...selectSideDetails(SIDE_B),
  },
  // The row order stands for `play_order`, which would give away a hashed match's key.
  source: sql`
    from matches join competitions on competitions.id = competition_id
    order by date, play_order, matches.id
  `,
};

const RATINGS_FILE: ExportFile = {
  fileName: "ratings.csv",
  columns: {
    federation_id: sql`athlete_id`,
    week_start: sql`week_start`,
    rating: sql`rating`,
    category: sql`category`,
  },
  source: sql`
    from rating_snapshots where athlete_id not in ${HIDDEN_IDS} order by athlete_id, week_start
  `,
};

export const EXPORT_FILES = [ATHLETES_FILE, CLUBS_FILE, MATCHES_FILE, RATINGS_FILE];
