import type { Gender } from "@set-a-set/domain";
import {
  GIVEN_NAMES,
  SECOND_GIVEN_NAMES,
  SURNAME_PARTICLES,
  SURNAMES,
  type NameWords,
} from "./name-words";
import type { Random } from "./random";

const RARE_WORD_PROBABILITY = 0.18;
const RESPELLING_PROBABILITY = 0.5;
const LONG_NAME_LENGTH = 58;

/** Registry offices spell one name in many ways. */
const RESPELLINGS: [pattern: RegExp, replacement: string][] = [
  [/I(?=L|V|MAR|EL|AN)/, "Y"],
  [/V/, "W"],
  [/C(?=[AOL])/, "K"],
  [/(?<=[AEIOU])S(?=[AEIOU])/, "Z"],
  [/(?<=[AEIOU])([LNT])(?=[AEIOU])/, "$1$1"],
  [/([LNT])\1/, "$1"],
];

function pickWord(random: Random, { common, rare }: NameWords): string {
  if (!random.nextBoolean(RARE_WORD_PROBABILITY)) return random.pickItem(common, 1.8);
  const word = random.pickItem(rare);
  if (!random.nextBoolean(RESPELLING_PROBABILITY)) return word;
  const [pattern, replacement] = random.pickItem(RESPELLINGS);
  return word.replace(pattern, replacement);
}

function pickSurname(random: Random): string {
  const surname = pickWord(random, SURNAMES);
  const particle = SURNAME_PARTICLES[surname];
  return particle && random.nextBoolean(0.6) ? `${particle} ${surname}` : surname;
}

/** Returns a full name in upper case, as the federation publishes it. */
export function generateName(random: Random, gender: Gender): string {
  const parts = [pickWord(random, GIVEN_NAMES[gender])];
  if (random.nextBoolean(0.3)) parts.push(random.pickItem(SECOND_GIVEN_NAMES[gender]));
  if (random.nextBoolean(0.75)) parts.push(pickWord(random, SURNAMES));
  parts.push(pickSurname(random));
  if (gender === "M" && random.nextBoolean(0.03)) {
    parts.push(random.pickItem(["JÚNIOR", "FILHO", "NETO"]));
  }
  return [...new Set(parts)].join(" ");
}

/** Returns a name of about 60 characters. */
export function generateLongName(random: Random, gender: Gender): string {
  let name = generateName(random, gender);
  while (name.length < LONG_NAME_LENGTH) name += ` ${pickSurname(random)}`;
  return name;
}

/** Returns another full name with the first and last words of `name`. */
export function generateSimilarName(random: Random, name: string): string {
  return shortenName(name, ` ${random.pickItem(SURNAMES.rare)} `);
}

/** Joins the first and last words of `name` with `separator`. */
export function shortenName(name: string, separator = " "): string {
  return name.replace(/ (.* )?/, separator);
}
