import {
  changePasswordRequestSchema,
  deleteAccountRequestSchema,
  loginRequestSchema,
  refreshRequestSchema,
  registerRequestSchema,
} from "@coach/domain/api";
import type { Request, Response } from "express";
import { parse } from "../lib/parse";
import { callerOf } from "../middlewares/requireUser";
import * as accounts from "../services/accounts.service";
import * as sessions from "../services/sessions.service";

export async function register(req: Request, res: Response): Promise<void> {
  res.status(201).json(await accounts.register(req.context, parse(registerRequestSchema, req.body)));
}

export async function login(req: Request, res: Response): Promise<void> {
  res.json(await accounts.login(req.context, parse(loginRequestSchema, req.body)));
}

export async function refresh(req: Request, res: Response): Promise<void> {
  res.json(await sessions.refreshSession(req.context, parse(refreshRequestSchema, req.body).refreshToken));
}

export async function logout(req: Request, res: Response): Promise<void> {
  await sessions.endSession(req.context, parse(refreshRequestSchema, req.body).refreshToken);
  res.json({});
}

export async function changePassword(req: Request, res: Response): Promise<void> {
  await accounts.changePassword(req.context, callerOf(req), parse(changePasswordRequestSchema, req.body));
  res.json({});
}

export async function deleteAccount(req: Request, res: Response): Promise<void> {
  await accounts.deleteAccount(req.context, callerOf(req).userId, parse(deleteAccountRequestSchema, req.body).password);
  res.json({});
}
