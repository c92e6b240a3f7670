export type { NamedAthlete, RecordActions } from "./record-actions";
export * from "./record-hooks";
export {
  getNoteLengthLimit,
  LANGUAGE_CHOICES,
  MAX_FOLLOW_COUNT,
  MAX_GROUP_OPPONENT_COUNT,
  MAX_NOTE_LENGTH,
  THEME_CHOICES,
  type Follow,
  type GroupSheet,
  type Me,
  type Note,
  type Prefs,
} from "./user-records";
