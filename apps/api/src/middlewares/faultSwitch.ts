import { setTimeout as sleep } from "node:timers/promises";
import { type Response, Router } from "express";
import { z } from "zod";
import { parse } from "../lib/parse";
import { jsonBody } from "./jsonBody";

const faultsSchema = z.strictObject({
  delayMs: z.int().min(0).max(600_000).optional(),
  offline: z.boolean().optional(),
  status: z.int().min(400).max(599).optional(),
});

/** The stand-in's `POST /stand-in/faults`. Each call replaces the faults, so `{}` clears them. */
export function faultSwitch(): Router {
  let faults: z.infer<typeof faultsSchema> = {};
  const unanswered = new Set<Response>();

  return Router()
    .post("/stand-in/faults", jsonBody(), (req, res) => {
      faults = parse(faultsSchema, req.body);
      // A poll that is held open would otherwise still get through.
      if (faults.offline || faults.status) for (const response of unanswered) response.destroy();
      res.json(faults);
    })
    .use(async (_req, res, next) => {
      if (faults.delayMs) await sleep(faults.delayMs, undefined, { ref: false });
      if (faults.offline) {
        res.destroy();
      } else if (faults.status) {
        res.status(faults.status).json({ error: `The stand-in is set to answer ${faults.status}`, code: "stand_in" });
      } else {
        unanswered.add(res);
        res.once("close", () => unanswered.delete(res));
        next();
      }
    });
}
