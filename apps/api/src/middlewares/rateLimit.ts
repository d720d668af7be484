import { LIMITS } from "@coach/domain/api";
import type { Request, RequestHandler } from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import type { Context } from "../context";
import { ApiError } from "../lib/errors";
import { sha256 } from "../lib/secrets";
import { countHit, forgetHits, takeBackHit } from "../services/rateLimits.service";
import { callerOf } from "./requireUser";

export interface Limit {
  /** Limits of one name share their count. */
  name: string;
  /** How many requests one key may make in ten minutes. */
  tries: number;
  keyOf(req: Request): string;
  /** Counts only the requests that end with this status. */
  onlyStatus?: number;
}

export function byAddress(req: Request): string {
  return ipKeyGenerator(req.ip ?? "");
}

/** Needs `requireUser` before it. */
export function byAccount(req: Request): string {
  return callerOf(req).userId;
}

/** A try is counted before it runs and taken back if it was good, so guessing in parallel gains nothing. */
export function limit({ db, env, log }: Context, { name, tries, keyOf, onlyStatus }: Limit): RequestHandler {
  const windowMs = LIMITS.wrongTriesWindowMs;
  return rateLimit({
    windowMs,
    limit: tries,
    skip: () => env.RATE_LIMITS === "off",
    keyGenerator: (req) => sha256(`${name}:${keyOf(req)}`),
    skipSuccessfulRequests: onlyStatus !== undefined,
    requestWasSuccessful: (_req, res) => res.statusCode !== onlyStatus,
    handler: (_req, _res, next) => next(new ApiError("rate_limited", "Too many tries. Try again in a few minutes.")),
    standardHeaders: true,
    legacyHeaders: false,
    validate: false,
    store: {
      increment: (key) => countHit(db, key, windowMs),
      // It runs after the answer, where nobody would catch a failure.
      decrement: (key) => takeBackHit(db, key).catch((error: unknown) => log.warn({ error }, "hit not taken back")),
      resetKey: (key) => forgetHits(db, key),
    },
  });
}
