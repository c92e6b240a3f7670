import { join } from "node:path";
import { build } from "esbuild";

// CommonJS dependencies load Node's own modules with `require`, which an ES module lacks.
const REQUIRE_BANNER = `import { createRequire as createBundleRequire } from "node:module";
const require = createBundleRequire(import.meta.url);`;

/** Bundles each of `entryPoints`, given relative to the repository, into a self-contained `.mjs` file. */
export async function bundlePrograms(
  entryPoints: Record<string, string>,
  outputDirectory: string,
): Promise<void> {
  await build({
    absWorkingDir: join(import.meta.dirname, "../.."),
    entryPoints,
    outdir: outputDirectory,
    outExtension: { ".js": ".mjs" },
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20.20",
    banner: { js: REQUIRE_BANNER },
    logLevel: "warning",
  });
}
