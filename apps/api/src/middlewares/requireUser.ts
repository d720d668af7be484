import type { NextFunction, Request, Response } from "express";
import { ApiError } from "../lib/errors";
import type { Caller } from "../lib/TokenSigner";
import { findCaller } from "../services/sessions.service";

export function callerOf({ caller }: Request): Caller {
  if (!caller) throw new ApiError("unauthorized", "Sign in first");
  return caller;
}

export async function requireUser(req: Request, _res: Response, next: NextFunction): Promise<void> {
  const token = /^Bearer (\S+)$/i.exec(req.headers.authorization ?? "")?.[1];
  req.caller = token ? await findCaller(req.context, token) : undefined;
  callerOf(req);
  next();
}
