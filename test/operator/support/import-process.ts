// Runs one import in its own process, on the stand-in's date, so that a test can kill it.
import { createDatabase, createPool } from "@set-a-set/database";
import { createFederationSource, runImport } from "@set-a-set/operator";

const [connectionString, origin, instant] = process.argv.slice(2);
const getNow = () => new Date(instant!);
const database = createDatabase(createPool({ connectionString }));
const source = createFederationSource({ origin: origin!, paceMs: 0, fetch, getNow });
await runImport({ database, source, getNow });
await database.destroy();
