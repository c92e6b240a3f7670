import type { AthleteRow } from "../athletes/athlete";
import type { Club } from "../athletes/club";
import { WordIndex } from "../directory/word-index";

export interface ClubRoster {
  club: Club;
  /** In directory order, inactive athletes included. */
  athletes: AthleteRow[];
}

/** The clubs that have a visible athlete, by id and by the words of their names. */
export class ClubIndex {
  readonly rostersById = new Map<string, ClubRoster>();
  readonly names = new WordIndex<ClubRoster>();

  addAthlete(athlete: AthleteRow): void {
    const { club } = athlete;
    if (club) (this.rostersById.get(club.id) ?? this.addClub(club)).athletes.push(athlete);
  }

  private addClub(club: Club): ClubRoster {
    const roster: ClubRoster = { club, athletes: [] };
    this.rostersById.set(club.id, roster);
    this.names.addText(club.name, roster);
    return roster;
  }
}
