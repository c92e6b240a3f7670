import { STATE_CODES, type StateCode } from "@set-a-set/domain";
import type { Random } from "./random";

export interface City {
  city: string;
  state: StateCode;
}

// A state's share of clubs and events follows its number of cities here.
// prettier-ignore
const CITY_NAMES: Record<StateCode, string[]> = {
  AC: ["Rio Branco"],
  AL: ["Maceió"],
  AM: ["Manaus", "Parintins"],
  AP: ["Macapá"],
  BA: ["Salvador", "Feira de Santana"],
  CE: ["Fortaleza", "Sobral", "Juazeiro do Norte"],
  DF: ["Brasília", "Taguatinga"],
  ES: ["Vitória"],
  GO: ["Goiânia", "Anápolis"],
  MA: ["São Luís"],
  MG: ["Belo Horizonte", "Uberlândia", "Juiz de Fora", "Varginha"],
  MS: ["Campo Grande", "Dourados"],
  MT: ["Cuiabá", "Sinop"],
  PA: ["Belém", "Santarém"],
  PB: ["João Pessoa"],
  PE: ["Recife", "Caruaru"],
  PI: ["Teresina"],
  PR: ["Curitiba", "Londrina", "Maringá", "Cascavel", "Ponta Grossa"],
  RJ: ["Rio de Janeiro", "Niterói", "Petrópolis", "Macaé", "Volta Redonda"],
  RN: ["Natal"],
  RO: ["Porto Velho"],
  RR: ["Boa Vista"],
  RS: ["Porto Alegre", "Caxias do Sul", "Pelotas", "Santa Maria"],
  SC: ["Joinville", "Florianópolis", "Blumenau", "Chapecó", "Criciúma", "Itajaí"],
  SE: ["Aracaju"],
  SP: ["São Paulo", "Campinas", "Santos", "Piracicaba", "Sorocaba", "Marília", "Jundiaí", "Bauru", "Ribeirão Preto", "Mogi das Cruzes", "São José dos Campos", "Santo André"],
  TO: ["Palmas"],
};

const CITIES = STATE_CODES.flatMap((state) => CITY_NAMES[state].map((city) => ({ city, state })));

/** Picks a city of `state`, or of any state when `state` is undefined. */
export function pickCity(random: Random, state?: StateCode): City {
  return state ? { city: random.pickItem(CITY_NAMES[state]), state } : random.pickItem(CITIES);
}
