import { MAX_SET_COUNT } from "@set-a-set/domain";
import { sql, type RawBuilder } from "kysely";
import { anonymizeMatchId } from "../hiding/anonymous-match-id";
import { SIDE_A, SIDE_B, type SideColumns } from "../publish/matches/side-columns";
import { foldOuterWords } from "../publish/names";

export interface ExportFile {
  fileName: string;
  /** Each column's SQL expression, in the order of the header. */
  columns: Record<string, RawBuilder<unknown>>;
  /** The columns that hold free text. */
  textColumns: readonly string[];
  /** The rest of the query, with a total order. */
  source: RawBuilder<unknown>;
}

const HIDDEN_IDS = sql`(select athlete_id from hidden_athletes)`;
const CLUB_LABEL = sql`clubs.name || coalesce(' - ' || clubs.state, '')`;

const HIDDEN_NAMES = sql`(select ${foldOuterWords(sql`name`)} from athletes where id in ${HIDDEN_IDS})`;

/** A set that was not played is null, which `concat_ws` skips. */
const SET_SCORES = Array.from({ length: MAX_SET_COUNT }, (_, index) => {
  const setNumber = sql.lit(index + 1);
  return sql`points_a[${setNumber}] || '-' || points_b[${setNumber}]`;
});

/** A side with no number may be a hidden athlete's if it has their first and last name. */
function isHidden({ athleteId, unlistedId, name }: SideColumns): RawBuilder<boolean> {
  const federationNumber = sql`coalesce(${sql.id(athleteId)}, ${sql.id(unlistedId)})`;
  return sql`
    case when ${federationNumber} is null then ${foldOuterWords(sql.id(name))} in ${HIDDEN_NAMES}
    else ${federationNumber} in ${HIDDEN_IDS} end
  `;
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
  textColumns: ["name", "club"],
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
  textColumns: ["name", "city"],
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
  // prettier-ignore
  textColumns: ["match_id", "event_id", "competition", "level", "event_category", "phase", "name_a", "name_b"],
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
    sets: sql`case when walkover then 'W.O.' else nullif(concat_ws(' ', ${sql.join(SET_SCORES)}), '') end`,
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
  textColumns: [],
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
