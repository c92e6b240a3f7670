import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), "set-a-set-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

export async function writeTemporaryFile(content: string | Uint8Array) {
  const path = join(await createTemporaryDirectory(), "input.csv");
  await writeFile(path, content);
  return path;
}
