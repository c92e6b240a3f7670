import { hash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join, relative, sep } from "node:path";
import { getMimeType } from "hono/utils/mime";
import { createEncodedBody, type EncodedBody, type Encoding } from "../http/encoded-body";

export interface WebFile {
  contentType: string;
  cacheControl: string;
  /** An encoding with no precompressed file maps to the uncompressed body. */
  bodies: Record<Encoding, EncodedBody>;
}

/** The web export, held in memory so that no request reaches the file system. */
export interface WebApp {
  filesByUrlPath: ReadonlyMap<string, WebFile>;
  shell: WebFile;
  inlineScriptHashes: string[];
}

const PRECOMPRESSED_FILE = /\.(br|gz)$/;
// Metro puts an MD5 of the content in the name of each bundle and asset.
const HASHED_FILE = /[.-][0-9a-f]{32}(@\d+x)?\.\w+$/;
const INLINE_SCRIPT = /<script\b[^>]*>(.*?)<\/script>/gs;

async function loadFile(path: string, allPaths: ReadonlySet<string>): Promise<WebFile> {
  const identity = createEncodedBody(await readFile(path), "identity");
  const loadVariant = async (encoding: Encoding, variantPath: string): Promise<EncodedBody> =>
    allPaths.has(variantPath) ? createEncodedBody(await readFile(variantPath), encoding) : identity;
  return {
    contentType: getMimeType(path) ?? "application/octet-stream",
    cacheControl: HASHED_FILE.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
    bodies: {
      identity,
      br: await loadVariant("br", `${path}.br`),
      gzip: await loadVariant("gzip", `${path}.gz`),
    },
  };
}

function hashInlineScripts(html: string): string[] {
  // A browser normalizes line endings before it hashes a script.
  return [...html.replaceAll("\r\n", "\n").matchAll(INLINE_SCRIPT)].flatMap(([, script]) =>
    script ? [`'sha256-${hash("sha256", script, "base64")}'`] : [],
  );
}

export async function loadWebApp(webDirectory: string): Promise<WebApp> {
  const entries = await readdir(webDirectory, { recursive: true, withFileTypes: true });
  const paths = new Set(
    entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name)),
  );
  const filesByUrlPath = new Map<string, WebFile>();
  for (const path of paths) {
    if (PRECOMPRESSED_FILE.test(path)) continue;
    const urlPath = `/${relative(webDirectory, path).replaceAll(sep, "/")}`;
    filesByUrlPath.set(urlPath, await loadFile(path, paths));
  }

  const shell = filesByUrlPath.get("/index.html");
  if (!shell) throw new Error(`webDirectory ${webDirectory} has no index.html`);
  const html = new TextDecoder().decode(shell.bodies.identity.bytes);
  return { filesByUrlPath, shell, inlineScriptHashes: hashInlineScripts(html) };
}
