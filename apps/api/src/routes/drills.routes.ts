import { Router } from "express";
import type { Context } from "../context";
import * as drills from "../controllers/drills.controller";
import { jsonBody } from "../middlewares/jsonBody";
import { byAccount, limit } from "../middlewares/rateLimit";
import { requireUser } from "../middlewares/requireUser";

export function drillRoutes(context: Context): Router {
  const reading = [requireUser, limit(context, { name: "drills-read", tries: 1000, keyOf: byAccount })];
  const publishing = [requireUser, limit(context, { name: "drills-publish", tries: 30, keyOf: byAccount })];
  const reacting = [requireUser, limit(context, { name: "drills-react", tries: 200, keyOf: byAccount })];

  return Router()
    .get("/drills", reading, drills.list)
    .post("/drills", publishing, jsonBody(), drills.publish)
    .get("/drills/mine", reading, drills.shelf)
    .delete("/drills/mine/:key", reacting, drills.unpublish)
    .delete("/drills/hidden-authors", reacting, drills.showAllAuthors)
    .get("/drills/:id", reading, drills.show)
    .post("/drills/:id/like", reacting, drills.like)
    .post("/drills/:id/report", reacting, jsonBody(), drills.report)
    .post("/drills/:id/hide-author", reacting, drills.hideAuthor);
}
