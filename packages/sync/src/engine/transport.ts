import { Lifetime } from "./lifetime";
import type { Timers } from "./task";

interface ServerRequest {
  method: "GET" | "POST" | "PATCH" | "DELETE";
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

/**
 * Sends a request as one account to one server, and gives the JSON of its reply. It throws a `ServerError` for anything
 * but success, and should abort the request when `lifetime` ends.
 */
export type Transport = (request: ServerRequest, lifetime: Pick<Lifetime, "onEnd">) => Promise<unknown>;

/** `code` is the server's, or `network`, `timeout`, `cancelled` or `bad_reply` where it gave none. */
export class ServerError extends Error {
  override name = "ServerError";

  constructor(
    readonly code: string,
    message: string = code,
  ) {
    super(message);
  }
}

export function codeOf(error: unknown): string | undefined {
  return error instanceof ServerError ? error.code : undefined;
}

interface ReplySchema<Reply> {
  safeParse(reply: unknown): { data?: Reply };
}

export interface CallOptions {
  /** Each failure so far allows more time, so that a large page gets through a slow line in the end. */
  failures?: number;
  lifetime?: Lifetime;
}

export type Call = <Reply>(request: ServerRequest, schema: ReplySchema<Reply>, options?: CallOptions) => Promise<Reply>;

const TIMEOUT_MS = 15_000;
const MOST_TIMEOUTS = 6;

/** Calls that time out, check their reply, and drop one that arrives after the session's end. */
export function createCall(transport: Transport, timers: Timers, session: Lifetime): Call {
  return async (request, schema, { failures = 0, lifetime = session } = {}) => {
    if (lifetime.ended) throw new ServerError("cancelled");
    const call = new Lifetime(lifetime);
    call.onEnd(timers.after(TIMEOUT_MS * Math.min(failures + 1, MOST_TIMEOUTS), () => call.end()));
    try {
      const reply = await new Promise((resolve, reject) => {
        call.onEnd(() => reject(new ServerError(lifetime.ended ? "cancelled" : "timeout")));
        transport(request, call).then(resolve, reject);
      });
      const { data } = schema.safeParse(reply);
      // A hotel's sign-in page answers 200 too.
      if (data === undefined) throw new ServerError("bad_reply");
      return data;
    } finally {
      call.end();
    }
  };
}
