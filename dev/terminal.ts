import { createInterface, type Interface } from "node:readline";
import { renderUnicodeCompact } from "uqr";
import { API_FAULT_DESCRIPTIONS, isApiFault } from "./gateway/api-faults";
import type { Gateway } from "./gateway/gateway";

const FAULT_HELP = [
  "To switch the API's fault, type its name and press Enter:",
  ...Object.entries(API_FAULT_DESCRIPTIONS).map(([name, text]) => `  ${name.padEnd(14)}${text}`),
].join("\n");

export function printInstructions(lanAddress: string, port: number): void {
  const phoneUrl = `exp://${lanAddress}:${port}`;
  if (process.stdout.isTTY) console.log(`\n${renderUnicodeCompact(phoneUrl)}`);
  console.log(`
Set a Set is running. Ctrl-C stops it.
  In a browser  http://localhost:${port}
  On a phone    ${phoneUrl} (in Expo Go, on the same network)
  API           http://localhost:${port}/api/health

${FAULT_HELP}
`);
}

/** Switches the fault of `gateway` on each line of standard input. */
export function readFaultCommands(gateway: Gateway): Interface {
  return createInterface({ input: process.stdin }).on("line", (line) => {
    const command = line.trim().toLowerCase();
    if (isApiFault(command)) {
      gateway.setApiFault(command);
      console.log(`The API will now ${API_FAULT_DESCRIPTIONS[command]}.`);
    } else if (command !== "") {
      console.log(FAULT_HELP);
    }
  });
}
