import { createRoute } from "@hono/zod-openapi";
import type { DirectoryPayload } from "@set-a-set/domain";
import { createRouter, describeResponses } from "../http/router";
import { negotiateEncoding } from "../http/send-body";
import { sendEncodedJson } from "../http/send-json";
import { directorySchema } from "../schemas/directory";

const directoryRoute = createRoute({
  method: "get",
  path: "/",
  summary: "Every athlete and club, in the compact form that the app saves for offline use",
  responses: describeResponses(directorySchema),
});

export const directoryRoutes = createRouter().openapi(directoryRoute, async (context) => {
  const encoding = negotiateEncoding(context);
  const body = await context.env.store.readDataset((dataset) => dataset.getDirectoryBody(encoding));
  return sendEncodedJson<DirectoryPayload>(context, body);
});
