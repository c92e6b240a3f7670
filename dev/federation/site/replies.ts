import { toScriptLiteral, type ScriptValue } from "./markup";

export function createPageReply(html: string, init: ResponseInit = {}): Response {
  const reply = new Response(html, init);
  reply.headers.set("Content-Type", "text/html; charset=utf-8");
  return reply;
}

export function createCallbackReply(fields: Record<string, ScriptValue>): Response {
  return new Response(`0|/*DX*/(${toScriptLiteral({ id: 0, ...fields })})`, {
    headers: { "Content-Type": "text/plain; charset=utf-8" },
  });
}

/** The site reports a failed callback with status 200. */
export function createErrorReply(
  message = "Object reference not set to an instance of an object.",
): Response {
  return createCallbackReply({ error: { message } });
}
