import {
  changesQuerySchema,
  LIMITS,
  pushRequestSchema,
  recordsRequestSchema,
  watchRequestSchema,
} from "@coach/domain/api";
import type { Request, Response } from "express";
import { ApiError } from "../lib/errors";
import { parse } from "../lib/parse";
import type { Wait } from "../lib/TeamSignals";
import { callerOf } from "../middlewares/requireUser";
import { readChanges, watchTeams } from "../services/changes.service";
import { pushRecords } from "../services/push.service";
import { readRecords } from "../services/storedRecords.service";

function waitOf(res: Response, seconds: number): Wait {
  const hangUp = new AbortController();
  res.once("close", () => res.writableFinished || hangUp.abort());
  return { seconds, hangUp: hangUp.signal };
}

export async function push(req: Request, res: Response): Promise<void> {
  const { teamId, ...pushed } = parse(pushRequestSchema, req.body);
  if (pushed.records.length > LIMITS.pushRecords) {
    throw new ApiError("too_large", `A push may hold ${LIMITS.pushRecords} records at most`, "records");
  }
  res.json(await pushRecords(req.context, { userId: callerOf(req).userId, teamId }, pushed));
}

export async function changes(req: Request, res: Response): Promise<void> {
  const { teamId, wait, ...query } = parse(changesQuerySchema, req.query);
  const seat = { userId: callerOf(req).userId, teamId };
  const { recordsJson, cursor, more } = await readChanges(req.context, seat, query, waitOf(res, wait));
  const rest = JSON.stringify({ cursor, more, serverTime: new Date().toISOString() });
  // Records are stored as JSON text, and go out without being parsed.
  res.type("json").send(`{"records":[${recordsJson}],${rest.slice(1)}`);
}

export async function records(req: Request, res: Response): Promise<void> {
  const { teamId, keys, ...standing } = parse(recordsRequestSchema, req.body);
  const bodies = await readRecords(req.context, { userId: callerOf(req).userId, teamId }, standing, keys);
  res.type("json").send(`{"records":[${bodies.join(",")}]}`);
}

export async function watch(req: Request, res: Response): Promise<void> {
  const { teams, wait } = parse(watchRequestSchema, req.body);
  res.json({ changed: await watchTeams(req.context, callerOf(req).userId, teams, waitOf(res, wait)) });
}
