import fc from "fast-check";
import { expect, test } from "vitest";
import { z } from "zod";
import { UnexpectedReplyError } from "../site-error";
import { renderCallbackReply } from "../test/markup";
import { findScriptInteger, parseCallbackReply } from "./script-literal";

const schema = z.object({ result: z.string() });

test("decodes every escape that the site uses", () => {
  const body = String.raw`0|/*DX*/({'result':'<!-\-\r\n\t\'a\\b\'<\/script>','id':0})`;
  expect(parseCallbackReply(body, schema).result).toBe("<!--\r\n\t'a\\b'</script>");
});

test("round-trips any text", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (result) => {
      expect(parseCallbackReply(renderCallbackReply({ result }), schema)).toEqual({ result });
    }),
  );
});

test("refuses code instead of running it", () => {
  const body = "0|/*DX*/({'result':(globalThis.wasEvaluated='yes')})";
  expect(() => parseCallbackReply(body, schema)).toThrow("not plain data");
  expect(globalThis).not.toHaveProperty("wasEvaluated");
});

test("refuses every truncation of a reply", () => {
  const body = renderCallbackReply({ result: "text (with brackets)", id: 0 });
  for (let length = 0; length < body.length; length++) {
    expect(() => parseCallbackReply(body.slice(0, length), schema)).toThrow(UnexpectedReplyError);
  }
});

test.each([
  ["<h1>Em manutenção</h1>", "not a callback result"],
  [renderCallbackReply({ error: { message: "Timeout" } }), "with an error"],
  [renderCallbackReply({ outcome: "" }), 'invalid field "result"'],
])("names the cause for %s", (body, expectedMessage) => {
  expect(() => parseCallbackReply(body, schema)).toThrow(expectedMessage);
});

test("refuses an oversized literal", () => {
  const body = `0|/*DX*/({'result':'${"x".repeat(7_000_000)}'})`;
  expect(() => parseCallbackReply(body, schema)).toThrow("exceeds 7000000 characters");
});

test("refuses to choose between two values of one property", () => {
  expect(() => findScriptInteger("{'itemCount':3} {'itemCount':4}", "itemCount")).toThrow(
    "conflicting values 3, 4",
  );
});
