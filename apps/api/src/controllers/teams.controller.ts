import { type SharedTeam, shareRequestSchema } from "@coach/domain/api";
import type { Request, Response } from "express";
import { parse } from "../lib/parse";
import { callerOf } from "../middlewares/requireUser";
import * as teams from "../services/teams.service";
import { seatOf } from "./seatOf";

export async function list(req: Request, res: Response): Promise<void> {
  res.json({ teams: await teams.listTeams(req.context, callerOf(req).userId) });
}

export async function share(req: Request, res: Response): Promise<void> {
  const { teamId } = parse(shareRequestSchema, req.body);
  const { created, ids } = await teams.shareTeam(req.context, { userId: callerOf(req).userId, teamId });
  res.status(created ? 201 : 200).json({ teamId, role: "owner", ...ids } satisfies SharedTeam);
}

export async function rotate(req: Request, res: Response): Promise<void> {
  res.json(await teams.rotateIds(req.context, seatOf(req)));
}

export async function stopSharing(req: Request, res: Response): Promise<void> {
  await teams.stopSharing(req.context, seatOf(req));
  res.json({});
}
