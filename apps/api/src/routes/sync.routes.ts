import { LIMITS } from "@coach/domain/api";
import { Router } from "express";
import * as sync from "../controllers/sync.controller";
import { jsonBody } from "../middlewares/jsonBody";
import { requireUser } from "../middlewares/requireUser";

export function syncRoutes(): Router {
  return Router()
    .get("/sync/changes", requireUser, sync.changes)
    .post("/sync/push", requireUser, jsonBody(LIMITS.pushBytes), sync.push)
    .post("/sync/records", requireUser, jsonBody(LIMITS.pushBytes), sync.records)
    .post("/sync/watch", requireUser, jsonBody(), sync.watch);
}
