import pino, { type Logger } from "pino";
import type { Env } from "../config/env";

const STDERR = 2;
const MAX_UNWRITTEN_BYTES = 1024 * 1024;

/** Messages are left out: a failed query's message quotes its parameters, which are people's data. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: (error as NodeJS.ErrnoException).code,
    stack: error.stack?.replace(error.message, "").match(/^ +at .*$/gm),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** Writes in the background, so a reader that stalls costs log lines and never requests. */
export function createLogger({ LOG_LEVEL }: Env): Logger {
  return pino(
    {
      level: LOG_LEVEL,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { error: describeError },
    },
    pino.destination({ dest: STDERR, sync: false, maxLength: MAX_UNWRITTEN_BYTES }),
  );
}
