import {
  destination,
  pino,
  stdSerializers,
  stdTimeFunctions,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from "pino";

/** Keeps an error's own fields out of the log: pg attaches its client, connection settings included. */
function serializeError(error: Error): object {
  const { type, message, stack } = stdSerializers.err(error);
  return { type, message, stack };
}

/** Creates a logger that writes one JSON object a line, to standard output by default. */
export function createLogger(level: LevelWithSilent, output?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: null,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: serializeError },
    },
    output,
  );
}

/** Batches writes to standard output, and drops lines past `maxLength` if its reader stalls. */
export function createBufferedOutput(): ReturnType<typeof destination> {
  return destination({
    sync: false,
    minLength: 12 * 1024,
    maxLength: 4 * 1024 * 1024,
    periodicFlush: 100,
  });
}
