import { parseArgs } from "node:util";
import { getToday } from "@set-a-set/operator";
import { exitWithError } from "../exit";
import { startFederationSite } from "./site/server";

async function serveStandIn(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: "string", default: "4000" },
      seed: { type: "string", default: "1" },
      size: { type: "string", default: "2000" },
      date: { type: "string", default: getToday(new Date()) },
    },
  });
  const options = { seed: Number(values.seed), size: Number(values.size), date: values.date };
  const site = await startFederationSite(options, Number(values.port));
  console.log(`FEDERATION_URL=${site.origin}`);
}

await serveStandIn().catch(exitWithError);
