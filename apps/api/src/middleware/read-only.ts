import type { Context, Next } from "hono";
import { ApiError } from "../http/api-error";

export function rejectWrites(context: Context, next: Next): Promise<void> {
  if (context.req.method === "GET" || context.req.method === "HEAD") return next();
  context.header("allow", "GET, HEAD");
  throw new ApiError(405, "Only GET and HEAD are allowed");
}
