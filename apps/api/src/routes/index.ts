import { Router } from "express";
import type { Context } from "../context";
import { checkHealth } from "../controllers/health.controller";
import { assistantRoutes } from "./assistant.routes";
import { authRoutes } from "./auth.routes";
import { calendarRoutes } from "./calendar.routes";
import { drillRoutes } from "./drills.routes";
import { mediaRoutes } from "./media.routes";
import { newsRoutes } from "./news.routes";
import { predictionRoutes } from "./predictions.routes";
import { syncRoutes } from "./sync.routes";
import { teamRoutes } from "./teams.routes";

/** The busiest come first. */
const ROUTERS: ((context: Context) => Router)[] = [
  syncRoutes,
  teamRoutes,
  authRoutes,
  mediaRoutes,
  calendarRoutes,
  drillRoutes,
  assistantRoutes,
  newsRoutes,
  predictionRoutes,
];

export function apiRoutes(context: Context): Router {
  return Router()
    .use((_req, res, next) => {
      res.setHeader("Cache-Control", "no-store");
      next();
    })
    .get("/health", checkHealth)
    .use(ROUTERS.map((routes) => routes(context)));
}
