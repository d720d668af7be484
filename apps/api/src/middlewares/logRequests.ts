import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** One line a request. It names the route's pattern, since a path or query may hold a secret. */
export function logRequests(log: Logger): RequestHandler {
  return (req, res, next) => {
    const start = performance.now();
    res.once("close", () => {
      const status = res.writableFinished ? res.statusCode : undefined;
      log.info({ method: req.method, route: req.route?.path, status, ms: Math.round(performance.now() - start) });
    });
    next();
  };
}
