import { existsSync } from "node:fs";
import { cp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { bundlePrograms } from "./bundle-programs";
import { generateServiceWorker } from "./service-worker";

const ROOT_DIRECTORY = join(import.meta.dirname, "../..");
const WEB_EXPORT_DIRECTORY = join(ROOT_DIRECTORY, "apps/mobile/dist");
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, "dist");
const COMPRESSIBLE_FILE = /\.(css|html|ico|js|json|otf|svg|ttf|txt|webmanifest)$/;

async function writeCompressedCopies(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(
    `${path}.gz`,
    await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }),
  );
}

async function copyWebApp(webDirectory: string): Promise<void> {
  await cp(WEB_EXPORT_DIRECTORY, webDirectory, { recursive: true });
  await generateServiceWorker(webDirectory);
  const entries = await readdir(webDirectory, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile() && COMPRESSIBLE_FILE.test(entry.name));
  await Promise.all(files.map((file) => writeCompressedCopies(join(file.parentPath, file.name))));
}

if (!existsSync(join(WEB_EXPORT_DIRECTORY, "index.html"))) {
  throw new Error(`${WEB_EXPORT_DIRECTORY} has no index.html: run "npm run build"`);
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await Promise.all([
  bundlePrograms(
    { server: "apps/api/src/main.ts", operator: "apps/operator/src/main.ts" },
    OUTPUT_DIRECTORY,
  ),
  copyWebApp(join(OUTPUT_DIRECTORY, "web")),
]);
console.log("Built dist/server.mjs, dist/operator.mjs and dist/web/");
