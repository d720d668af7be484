import type { Context } from "../context";
import type { Caller } from "../lib/TokenSigner";

declare global {
  namespace Express {
    interface Request {
      context: Context;
      /** Set by `requireUser`. Read it through `callerOf`. */
      caller?: Caller;
    }
  }
}
