import JSON5 from "json5";
import { z } from "zod";
import { UnexpectedReplyError } from "../site-error";

// The prefix is a length followed by that many characters of event validation data.
const CALLBACK_ENVELOPE = /^\d+\|[^(]*\/\*DX\*\/\((.*)\)\s*$/s;
// json5 needs about 35 bytes of heap per character. The limit fits about 740 result cards.
const MAX_LITERAL_LENGTH = 7_000_000;

const callbackErrorSchema = z.object({ error: z.object({ message: z.string() }) });

/** A numeric identifier, with or without quotes. */
export const identifierSchema = z
  .union([z.int32().nonnegative(), z.string().regex(/^\d{1,9}$/)])
  .transform(Number);

export const optionsSchema = z.array(z.object({ value: identifierSchema, text: z.string() }));

function decodeLiteral(source: string): unknown {
  if (source.length > MAX_LITERAL_LENGTH) {
    throw new UnexpectedReplyError(`script literal exceeds ${MAX_LITERAL_LENGTH} characters`);
  }
  try {
    return JSON5.parse<unknown>(source);
  } catch (cause) {
    throw new UnexpectedReplyError("script literal is not plain data", { cause });
  }
}

function validateLiteral<T>(literal: unknown, schema: z.ZodType<T>): T {
  const result = schema.safeParse(literal);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join(".");
  throw new UnexpectedReplyError(`script literal has a missing or invalid field "${field}"`);
}

/** Parses a JavaScript literal without evaluating it. */
export function parseScriptLiteral<T>(source: string, schema: z.ZodType<T>): T {
  return validateLiteral(decodeLiteral(source), schema);
}

/** Parses the reply to a DevExpress callback without evaluating it. */
export function parseCallbackReply<T>(body: string, schema: z.ZodType<T>): T {
  const source = CALLBACK_ENVELOPE.exec(body)?.[1];
  if (source === undefined) throw new UnexpectedReplyError("reply is not a callback result");
  const literal = decodeLiteral(source);
  if (callbackErrorSchema.safeParse(literal).success) {
    throw new UnexpectedReplyError("site answered the callback with an error");
  }
  return validateLiteral(literal, schema);
}

/** Returns the integer that the scripts in `source` give for `property`, or null if they give none. */
export function findScriptInteger(source: string, property: string): number | null {
  const matches = source.matchAll(new RegExp(`'${property}'\\s*:\\s*(\\d+)`, "g"));
  const values = [...new Set(Array.from(matches, (match) => Number(match[1])))];
  if (values.length > 1) {
    throw new UnexpectedReplyError(`${property} has conflicting values ${values.join(", ")}`);
  }
  return values[0] ?? null;
}
