import { LIMITS } from "@coach/domain/api";
import { type Request, Router } from "express";
import type { Context } from "../context";
import * as auth from "../controllers/auth.controller";
import { jsonBody } from "../middlewares/jsonBody";
import { byAccount, byAddress, limit } from "../middlewares/rateLimit";
import { requireUser } from "../middlewares/requireUser";

function byEmail({ body }: Request): string {
  return typeof body?.email === "string" ? body.email.trim().toLowerCase() : "";
}

export function authRoutes(context: Context): Router {
  const wrongPasswords = { name: "password", tries: LIMITS.wrongTries, onlyStatus: 401 };
  // Loose, since a whole club shares one Wi-Fi.
  const perAddress = limit(context, { name: "sign-in", tries: 600, keyOf: byAddress });
  const perEmail = limit(context, { ...wrongPasswords, keyOf: byEmail });
  const withPassword = [requireUser, jsonBody(), perAddress, limit(context, { ...wrongPasswords, keyOf: byAccount })];

  return Router()
    .post("/auth/register", jsonBody(), perAddress, auth.register)
    .post("/auth/login", jsonBody(), perAddress, perEmail, auth.login)
    .post("/auth/refresh", jsonBody(), auth.refresh)
    .post("/auth/logout", jsonBody(), auth.logout)
    .post("/auth/password", withPassword, auth.changePassword)
    .delete("/auth/account", withPassword, auth.deleteAccount);
}
