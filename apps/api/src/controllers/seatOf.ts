import { teamIdSchema } from "@coach/domain/api";
import type { Request } from "express";
import { callerOf } from "../middlewares/requireUser";
import { type Seat, teamNotFound } from "../services/access.service";

/** The caller, and the team that the path names. */
export function seatOf(req: Request): Seat {
  const teamId = teamIdSchema.safeParse(req.params.teamId);
  if (!teamId.success) throw teamNotFound();
  return { userId: callerOf(req).userId, teamId: teamId.data };
}
