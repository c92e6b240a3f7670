import { join } from "node:path";
import { connectDatabase } from "./data/connect-database";
import { createBufferedOutput, createLogger } from "./logger";
import { startServer } from "./server";
import { parseSettings } from "./settings";

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL, createBufferedOutput());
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
    // The listeners stay registered: npm forwards a terminal's SIGINT, so it arrives twice.
    const shutdownSignal = new Promise((resolve) =>
      process.on("SIGINT", resolve).on("SIGTERM", resolve),
    );
    logger.info({ url: server.url }, "server listening");
    logger.info({ signal: await shutdownSignal }, "server stopping");
    await server.close();
  } finally {
    await database.destroy();
  }
}

try {
  await runServer();
} catch (error) {
  console.error(`Cannot run the server. ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
