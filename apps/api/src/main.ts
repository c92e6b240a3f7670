import { parentPort, Worker } from "node:worker_threads";

// By default V8 sizes its heap from the machine's memory, and lets garbage reach four times the
// live data. The server runs in a worker thread because only a worker can be given limits in code.
const HEAP_LIMITS = { maxOldGenerationSizeMb: 768, maxYoungGenerationSizeMb: 24 };

function startServerThread(): void {
  const worker = new Worker(import.meta.filename, { resourceLimits: HEAP_LIMITS });

  worker.on("exit", (exitCode) => {
    process.exitCode = exitCode;
  });
  // The listeners stay registered: npm forwards a terminal's SIGINT, so it arrives twice.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => worker.postMessage(signal));
}

if (parentPort) {
  const { runServer } = await import("./server-thread");
  await runServer(parentPort).catch((error: unknown) => {
    console.error(
      `Cannot run the server. ${error instanceof Error ? error.message : String(error)}`,
    );
    process.exitCode = 1;
  });
} else {
  startServerThread();
}
