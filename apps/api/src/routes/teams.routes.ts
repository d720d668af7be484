import { LIMITS } from "@coach/domain/api";
import { Router } from "express";
import type { Context } from "../context";
import * as members from "../controllers/members.controller";
import * as teams from "../controllers/teams.controller";
import { jsonBody } from "../middlewares/jsonBody";
import { byAccount, byAddress, limit } from "../middlewares/rateLimit";
import { requireUser } from "../middlewares/requireUser";

export function teamRoutes(context: Context): Router {
  const wrongIds = [
    limit(context, { name: "join-address", tries: 300, keyOf: byAddress, onlyStatus: 404 }),
    limit(context, { name: "join", tries: LIMITS.wrongTries, keyOf: byAccount, onlyStatus: 404 }),
  ];

  return Router()
    .post("/sync/join", requireUser, jsonBody(), wrongIds, members.join)
    .get("/sync/teams", requireUser, teams.list)
    .post("/sync/teams", requireUser, jsonBody(), teams.share)
    .delete("/sync/teams/:teamId", requireUser, teams.stopSharing)
    .post("/sync/teams/:teamId/rotate", requireUser, teams.rotate)
    .get("/sync/teams/:teamId/members", requireUser, members.list)
    .patch("/sync/teams/:teamId/members/:userId", requireUser, jsonBody(), members.changeRole)
    .delete("/sync/teams/:teamId/members/:userId", requireUser, members.remove)
    .post("/sync/teams/:teamId/members/:userId/confirm", requireUser, members.confirm);
}
