import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { createLogger, startServer } from "@set-a-set/api/server";
import { createDatabase, createPool, migrateDatabase, type Database } from "@set-a-set/database";
import { stopProcess } from "./child-process";
import { exitWithError } from "./exit";
import { startExpo } from "./expo";
import { fillDatabase } from "./fill-database";
import { Gateway } from "./gateway/gateway";
import { findFreePort, getLoopbackOrigin, LOOPBACK_HOST } from "./http-server";
import { dropDatabase, ensureDatabase } from "./local-database";
import { printInstructions, readFaultCommands } from "./terminal";

const DEFAULT_PORT = 3000;
/** Three years, whose last weekend changes the top of both rankings. */
const DEV_DATA = { size: 2000, weekCount: 156 };

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
  const external = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return process.env.DEV_LAN_ADDRESS || (external?.address ?? LOOPBACK_HOST);
}

async function getGatewayPort(): Promise<number> {
  const setting = process.env.PORT || DEFAULT_PORT;
  return findFreePort(Number(setting)).catch((cause: unknown) => {
    throw new Error(`Cannot listen on port ${setting}: set PORT to a free port.`, { cause });
  });
}

async function prepareDatabase(databaseName: string): Promise<Database> {
  const database = createDatabase(
    createPool({ connectionString: await ensureDatabase(databaseName) }),
  );
  await migrateDatabase(database);
  await fillDatabase(database, { ...DEV_DATA, reportStep: (step) => console.log(`${step}...`) });
  return database;
}

/** Serves until a signal arrives or Expo exits. */
async function serveApp(database: Database, port: number): Promise<void> {
  const api = await startServer({
    database,
    logger: createLogger("warn"),
    clock: () => new Date(),
    port: 0,
    host: LOOPBACK_HOST,
  });
  const metroPort = await findFreePort();
  const targets = { apiOrigin: api.url, webOrigin: getLoopbackOrigin(metroPort) };
  const gateway = new Gateway(targets, port, "0.0.0.0");
  await gateway.start();

  const lanAddress = getLanAddress();
  const expo = startExpo({ port: metroPort, publicOrigin: `http://${lanAddress}:${port}` }, () =>
    printInstructions(lanAddress, port),
  );
  const commands = readFaultCommands(gateway);
  await new Promise((resolve) => {
    expo.once("exit", resolve);
    process.on("SIGINT", resolve).on("SIGTERM", resolve).on("SIGHUP", resolve);
  });
  process.exitCode = expo.exitCode ?? 0;

  commands.close();
  await Promise.all([stopProcess(expo), gateway.stop(), api.close()]);
}

async function runDevelopmentServer(): Promise<void> {
  const { values } = parseArgs({
    options: {
      database: { type: "string", default: "set_a_set_dev" },
      reset: { type: "boolean", default: false },
    },
  });
  const port = await getGatewayPort();
  if (values.reset) await dropDatabase(values.database);
  const database = await prepareDatabase(values.database);
  await serveApp(database, port);
  await database.destroy();
}

await runDevelopmentServer().catch(exitWithError);
