import {
  CATEGORIES,
  STATE_CODES,
  foldText,
  type Category,
  type Gender,
  type Side,
  type StateCode,
} from "@set-a-set/domain";

export interface CellType<Value> {
  /** Completes "<column> must be ...". */
  expected: string;
  /** Returns undefined if `text` is not a value of this type. */
  parse: (text: string) => Value | undefined;
}

/** A sign, digits that may be grouped in thousands, and a fraction of zeros only. */
const FORMATTED_INTEGER = /^([-+−–]?)\s?([1-9]\d{0,2}([.,\s'’])\d{3}(?:\3\d{3})*|\d+)(?:[.,]0+)?$/;

const EXPONENT_NOTATION = /^[-+]?\d[.,](\d+)e\+?(\d+)$/i;

/** "1.420E+03" is 1420, but "1.42E+03" may have lost a digit. */
function parseExponentNotation(text: string): number | undefined {
  const [, fraction, exponent] = EXPONENT_NOTATION.exec(text) ?? [];
  const value = Number(text.replace(",", "."));
  const hasEveryDigit = fraction !== undefined && fraction.length >= Number(exponent);
  return hasEveryDigit && Number.isInteger(value) ? value : undefined;
}

function parseInteger(text: string): number | undefined {
  if (/^-?\d+$/.test(text)) return Number(text);
  const [, sign, digits] = FORMATTED_INTEGER.exec(text) ?? [];
  if (digits === undefined) return parseExponentNotation(text);
  const magnitude = Number(digits.replace(/\D/g, ""));
  return sign === "" || sign === "+" ? magnitude : -magnitude;
}

/** Creates a type whose values are spelled as in `spellings`, in any case, with or without accents. */
function createChoiceType<Value>(
  expected: string,
  spellings: readonly (readonly [Value, ...string[]])[],
): CellType<Value> {
  const values = new Map<string, Value>();
  for (const [value, ...words] of spellings) {
    for (const word of words) values.set(word, value).set(foldText(word), value);
  }
  return { expected, parse: (text) => values.get(text) ?? values.get(foldText(text)) };
}

export const TEXT: CellType<string> = { expected: "text", parse: (text) => text };

export const INTEGER: CellType<number> = { expected: "an integer", parse: parseInteger };

/** Any text; but a number that a spreadsheet formatted, such as 1.973.007, is still that number. */
export const ID: CellType<string> = {
  expected: "text",
  parse: (text) => (/^\d+\D/.test(text) ? String(parseInteger(text) ?? text) : text),
};

export const BOOLEAN = createChoiceType("true or false", [
  [true, "true", "t", "1", "yes", "y", "sim", "s", "verdadeiro", "ativo", "ativa"],
  [false, "false", "f", "0", "no", "n", "não", "falso", "inativo", "inativa"],
]);

export const GENDER = createChoiceType<Gender>("M or F", [
  ["M", "M", "male", "masculino", "masc", "masc.", "mas", "homem"],
  ["F", "F", "female", "feminino", "fem", "fem.", "mulher"],
]);

export const SIDE = createChoiceType<Side>("A or B", [
  ["A", "A"],
  ["B", "B"],
]);

export const CATEGORY = createChoiceType<Category>(
  "a letter from A to O",
  CATEGORIES.map((category) => [category, category, `Rating ${category}`]),
);

// prettier-ignore
const STATE_NAMES: Record<StateCode, string> = {
  AC: "Acre", AL: "Alagoas", AM: "Amazonas", AP: "Amapá", BA: "Bahia", CE: "Ceará",
  DF: "Distrito Federal", ES: "Espírito Santo", GO: "Goiás", MA: "Maranhão", MG: "Minas Gerais",
  MS: "Mato Grosso do Sul", MT: "Mato Grosso", PA: "Pará", PB: "Paraíba", PE: "Pernambuco",
  PI: "Piauí", PR: "Paraná", RJ: "Rio de Janeiro", RN: "Rio Grande do Norte", RO: "Rondônia",
  RR: "Roraima", RS: "Rio Grande do Sul", SC: "Santa Catarina", SE: "Sergipe", SP: "São Paulo",
  TO: "Tocantins",
};

export const STATE = createChoiceType<StateCode>(
  "one of the 27 state codes",
  STATE_CODES.map((state) => [state, state, STATE_NAMES[state]]),
);
