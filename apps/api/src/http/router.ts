import type { HttpBindings } from "@hono/node-server";
import { OpenAPIHono } from "@hono/zod-openapi";
import { z } from "zod";
import type { DatasetStore } from "../data/dataset-store";
import { ApiError, ERROR_CODES, type ErrorBody, type ErrorStatus } from "./api-error";

export interface ApiEnv {
  Bindings: HttpBindings & { store: DatasetStore };
}

interface ResponseDescription<Body> {
  description: string;
  content: { "application/json": { schema: z.ZodType<Body> } };
}

type Responses<Body> = { 200: ResponseDescription<Body> } & Record<
  Exclude<ErrorStatus, 405>,
  ResponseDescription<ErrorBody>
>;

const errorSchema: z.ZodType<ErrorBody> = z
  .object({ error: z.object({ code: z.enum(Object.values(ERROR_CODES)), message: z.string() }) })
  .meta({ id: "Error" });

/** Creates a router whose routes answer 400 to input that fails their schemas. */
export function createRouter(): OpenAPIHono<ApiEnv> {
  return new OpenAPIHono<ApiEnv>({
    defaultHook: (result) => {
      if (result.success) return;
      const causes = result.error.issues.map(
        ({ path, message }) => `${String(path[0])}: ${message}`,
      );
      throw new ApiError(400, [...new Set(causes)].join("; "));
    },
  });
}

function describeJson<Body>(
  description: string,
  schema: z.ZodType<Body>,
): ResponseDescription<Body> {
  return { description, content: { "application/json": { schema } } };
}

/** Returns the OpenAPI responses of a route whose successful body fits `schema`. */
export function describeResponses<Body>(schema: z.ZodType<Body>): Responses<Body> {
  return {
    200: describeJson("Success.", schema),
    400: describeJson("A parameter is invalid.", errorSchema),
    404: describeJson("The resource is unknown or hidden.", errorSchema),
    429: describeJson("The client address exceeded the rate limit.", errorSchema),
    500: describeJson("The server failed.", errorSchema),
    503: describeJson("The database is unavailable.", errorSchema),
  };
}
