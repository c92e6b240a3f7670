import { createClubId, foldText, STATE_CODES } from "@set-a-set/domain";
import { pickCity, type City } from "./cities";
import type { Random } from "./random";

export interface GeneratedClub extends City {
  /** In upper case, with no state suffix. */
  name: string;
  /** False for a club that the site publishes with no state. */
  hasStateSuffix: boolean;
}

const NAME_PATTERNS = [
  "{city} TÊNIS DE MESA",
  "CLUBE {word}",
  "{word} ESPORTE CLUBE",
  "ASSOCIAÇÃO {word}",
  "GRÊMIO {word}",
  "NIPO {city}",
  "{word} TM/{city}",
  "ACADEMIA {word}",
  "CT {word}",
  "SOCIEDADE RECREATIVA {word}",
  "INSTITUTO {word} DE {city}",
  "ASSOCIAÇÃO CULTURAL E ESPORTIVA {word} DE {city}",
];

// prettier-ignore
const NAME_WORDS = [
  "ALVORADA", "ARAUCÁRIA", "ATLÂNTICO", "AURORA", "BANDEIRANTE", "BEIRA-RIO", "BOA ESPERANÇA",
  "BURITI", "CAIÇARA", "CERRADO", "CONCÓRDIA", "ESTRELA DO SUL", "FAROL", "GIRASSOL", "GUARÁ",
  "HARMONIA", "HORIZONTE", "IMPERIAL", "IPÊ AMARELO", "JACARANDÁ", "JEQUITIBÁ", "LIBERDADE",
  "MANDACARU", "MIRANTE", "OLÍMPICO", "PAINEIRAS", "PIONEIROS", "PLANALTO", "PRIMAVERA",
  "RAQUETE DE OURO", "SABIÁ", "SAKURA", "SÃO BENTO", "SERRA AZUL", "TOP SPIN", "UNIÃO",
];

/** Returns `clubCount` clubs with distinct names. The first 27 are one per state. */
export function generateClubs(random: Random, clubCount: number): GeneratedClub[] {
  const clubs = new Map<string, GeneratedClub>();
  while (clubs.size < clubCount) {
    const { city, state } = pickCity(random, STATE_CODES[clubs.size]);
    const baseName = random
      .pickItem(NAME_PATTERNS)
      .replace("{city}", city.toUpperCase())
      .replace("{word}", random.pickItem(NAME_WORDS));
    const isTaken = clubs.has(createClubId(baseName, null));
    const name = isTaken ? `${baseName} ${random.nextInteger(1905, 2020)}` : baseName;
    const hasStateSuffix = clubs.size % 20 !== 3;
    clubs.set(createClubId(name, null), { name, city, state, hasStateSuffix });
  }
  return [...clubs.values()];
}

/** Spells `club` in one of the ways in which the site's free-text labels vary. */
export function generateClubLabel(random: Random, club: GeneratedClub): string {
  const { name, state, hasStateSuffix } = club;
  if (!hasStateSuffix) return name;
  if (random.nextBoolean(0.8)) return `${name} - ${state}`;
  return random.pickItem([
    `${name}-${state}`,
    `${name} - ${state} `,
    `${name} (${state})`,
    `${name.replace(" ", "  ")} - ${state}`,
    `${foldText(name).toUpperCase()} - ${state}`,
  ]);
}
