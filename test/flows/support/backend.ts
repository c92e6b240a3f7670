import { hideAthlete, unhideAthlete } from "@set-a-set/operator";
import { importCsvTexts } from "../../../dev/checked-import";
import { Gateway } from "../../../dev/gateway/gateway";
import { startBuiltServer, type BuiltServer } from "./built-server";
import { resolveDates } from "./dates";
import { startInstallation, type Installation } from "./installation";

/**
 * One test's origin, in front of the worker's shared installation. The first change to the data
 * moves it to an installation of its own, so that no other test sees the change.
 */
export class Backend extends Gateway {
  readonly #sharedInstallation: Installation;
  #ownInstallation?: Installation;
  #webServer?: BuiltServer;

  constructor(sharedInstallation: Installation) {
    super({ apiOrigin: sharedInstallation.origin, webOrigin: sharedInstallation.origin });
    this.#sharedInstallation = sharedInstallation;
  }

  /** Reads `path`, such as "/ranking?gender=F", from the API. Faults do not affect it. */
  async getJson(path: string) {
    const response = await fetch(`${this.targets.apiOrigin}/api${path}`);
    if (!response.ok) throw new Error(`GET /api${path} answered ${response.status}`);
    return response.json();
  }

  /** Imports `texts`, each the content of a CSV file, in one run. */
  async importCsv(...texts: string[]) {
    const files = texts.map((text, index) => [`${index}.csv`, resolveDates(text)]);
    await this.#publishChange((database) => importCsvTexts(database, Object.fromEntries(files)));
  }

  async hideAthlete(athleteId: string) {
    await this.#publishChange((database) => hideAthlete(database, Number(athleteId)));
  }

  async unhideAthlete(athleteId: string) {
    await this.#publishChange((database) => unhideAthlete(database, Number(athleteId)));
  }

  /** Serves the web app of another `distDirectory` on this origin, as a new release would. */
  async deployWebApp(distDirectory: string) {
    await this.#webServer?.stop();
    this.#webServer = await startBuiltServer(this.#sharedInstallation.databaseUrl, distDirectory);
    this.targets.webOrigin = this.#webServer.origin;
  }

  async dispose() {
    await this.stop();
    await Promise.all([this.#webServer?.stop(), this.#ownInstallation?.stop()]);
  }

  async #publishChange(change: Parameters<Installation["publishChange"]>[0]) {
    this.#ownInstallation ??= await startInstallation();
    await this.#ownInstallation.publishChange(change);
    this.targets.apiOrigin = this.#ownInstallation.origin;
  }
}
