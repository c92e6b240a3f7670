import type { Handler } from "hono";
import { ApiError } from "../http/api-error";
import type { ApiEnv } from "../http/router";
import { negotiateEncoding, sendBody } from "../http/send-body";
import type { WebApp } from "./web-app";

// A missing file must not get the shell: the browser would cache HTML under a script's URL.
const FILE_PATH = /^\/(_expo|assets)\/|\./;

/** Serves the files of `webApp`, and its shell for every path that can be an app route. */
export function serveWebApp({ filesByUrlPath, shell }: WebApp): Handler<ApiEnv> {
  return (context) => {
    const { path } = context.req;
    const file = FILE_PATH.test(path) ? filesByUrlPath.get(path) : shell;
    if (!file) throw new ApiError(404, "File not found");
    return sendBody(context, file.bodies[negotiateEncoding(context)], file);
  };
}
