import { fromByteArray, toByteArray } from "base64-js";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import { yieldToEventLoop } from "../sleep";
import { convertToColumns, convertToItems, type Columns } from "./columns";

/** Characters of JSON that are compressed or decompressed in one task. */
const SEGMENT_LENGTH = 40_000;
/** A shorter array compresses better together with the rest of the value. */
const MIN_SEGMENTED_ITEM_COUNT = 20;

/** Replaces a long array, and holds the `slice` bounds of its segments. */
interface SegmentRange {
  $segments: [start: number, end: number];
}

function isSegmentRange(value: unknown): value is SegmentRange {
  return typeof value === "object" && value !== null && "$segments" in value;
}

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`;
}

// The bytes are Latin-1, because on phones `TextDecoder` is a slow JavaScript polyfill.
function compressJson(json: string): string {
  const bytes = strToU8(json.replace(/[\u0100-\uffff]/g, escapeCharacter), true);
  return fromByteArray(deflateSync(bytes));
}

function decompressJson(line: string): string {
  return strFromU8(inflateSync(toByteArray(line)), true);
}

function serializeSegment(items: unknown[]): string {
  return JSON.stringify(convertToColumns(items));
}

function splitArray(items: unknown[]): unknown[][] {
  const sampleLength = serializeSegment(items.slice(0, MIN_SEGMENTED_ITEM_COUNT)).length;
  const itemsPerSegment = Math.ceil((SEGMENT_LENGTH * MIN_SEGMENTED_ITEM_COUNT) / sampleLength);
  return Array.from({ length: Math.ceil(items.length / itemsPerSegment) }, (_, index) =>
    items.slice(index * itemsPerSegment, (index + 1) * itemsPerSegment),
  );
}

/**
 * Encodes a JSON value as lines of base64 DEFLATE. The first line is the value without its long
 * arrays; each other line is a segment of one, so that no task handles the whole directory.
 */
export async function encodeValue(value: unknown): Promise<string> {
  await yieldToEventLoop();
  const segments: unknown[][] = [];
  const rootJson = JSON.stringify(value, (_key, child: unknown): unknown => {
    if (!Array.isArray(child) || child.length < MIN_SEGMENTED_ITEM_COUNT) return child;
    const start = segments.length;
    segments.push(...splitArray(child));
    return { $segments: [start, segments.length] } satisfies SegmentRange;
  });

  const lines = [compressJson(rootJson)];
  for (const segment of segments) {
    lines.push(compressJson(serializeSegment(segment)));
    await yieldToEventLoop();
  }
  return lines.join("\n");
}

/** Rejects when `text` is not an output of `encodeValue`. */
export async function decodeValue(text: string): Promise<unknown> {
  const [rootLine = "", ...segmentLines] = text.split("\n");
  const segments: unknown[][] = [];
  for (const line of segmentLines) {
    await yieldToEventLoop();
    segments.push(convertToItems(JSON.parse(decompressJson(line)) as Columns));
  }
  return JSON.parse(decompressJson(rootLine), (_key, child: unknown) => {
    if (!isSegmentRange(child)) return child;
    const [start, end] = child.$segments;
    if (end > segments.length) throw new RangeError(`Segment ${end - 1} is missing`);
    // `flat` is many times slower than `concat` on arrays this long.
    return Array.of<unknown>().concat(...segments.slice(start, end));
  });
}
