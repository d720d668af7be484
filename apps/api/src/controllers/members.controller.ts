import { changeRoleRequestSchema, joinRequestSchema } from "@coach/domain/api";
import type { Request, Response } from "express";
import { parse } from "../lib/parse";
import { callerOf } from "../middlewares/requireUser";
import * as members from "../services/members.service";
import { seatOf } from "./seatOf";

type MemberRequest = Request<{ userId: string }>;

export async function join(req: Request, res: Response): Promise<void> {
  res.json(await members.joinTeam(req.context, callerOf(req).userId, parse(joinRequestSchema, req.body)));
}

export async function list(req: Request, res: Response): Promise<void> {
  res.json({ members: await members.listMembers(req.context, seatOf(req)) });
}

export async function changeRole(req: MemberRequest, res: Response): Promise<void> {
  const { role } = parse(changeRoleRequestSchema, req.body);
  res.json({ members: await members.changeRole(req.context, seatOf(req), req.params.userId, role) });
}

export async function confirm(req: MemberRequest, res: Response): Promise<void> {
  res.json({ members: await members.confirmMember(req.context, seatOf(req), req.params.userId) });
}

export async function remove(req: MemberRequest, res: Response): Promise<void> {
  const seat = seatOf(req);
  if (req.params.userId === seat.userId) {
    await members.leaveTeam(req.context, seat);
    res.json({});
  } else {
    res.json(await members.removeMember(req.context, seat, req.params.userId));
  }
}
