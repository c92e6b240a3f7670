import { once } from "node:events";
import { join } from "node:path";
import type { MessagePort } from "node:worker_threads";
import { connectDatabase } from "./data/connect-database";
import { createBufferedOutput, createLogger } from "./logger";
import { startServer } from "./server";
import { parseSettings } from "./settings";

/** Serves until `mainThreadPort` receives the name of a shutdown signal. */
export async function runServer(mainThreadPort: MessagePort): Promise<void> {
  const settings = parseSettings(process.env);
  const logOutput = createBufferedOutput();
  const logger = createLogger(settings.LOG_LEVEL, logOutput);
  const database = connectDatabase(settings.DATABASE_URL, settings.QUERY_TIMEOUT_MS);
  try {
    const server = await startServer({
      database,
      logger,
      clock: () => new Date(),
      port: settings.PORT,
      host: settings.LISTEN_ADDRESS,
      webDirectory: join(import.meta.dirname, "web"),
      rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
      trustedProxies: settings.TRUSTED_PROXIES,
    });
    logger.info({ url: server.url }, "server listening");
    const [signal] = (await once(mainThreadPort, "message")) as [NodeJS.Signals];
    logger.info({ signal }, "server stopping");
    await server.close();
  } finally {
    await database.destroy();
    logOutput.end();
  }
}
