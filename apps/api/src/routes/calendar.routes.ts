import { Router } from "express";
import type { Context } from "../context";
import * as calendar from "../controllers/calendar.controller";
import { jsonBody } from "../middlewares/jsonBody";
import { byAddress, limit } from "../middlewares/rateLimit";
import { requireUser } from "../middlewares/requireUser";

export function calendarRoutes(context: Context): Router {
  return Router()
    .get("/sync/teams/:teamId/calendar", requireUser, calendar.read)
    .post("/sync/teams/:teamId/calendar", requireUser, jsonBody(), calendar.start)
    .delete("/sync/teams/:teamId/calendar", requireUser, calendar.stop)
    .get("/calendar/:secret.ics", limit(context, { name: "calendar", tries: 600, keyOf: byAddress }), calendar.feed);
}
