import { Router } from "express";
import type { Context } from "../context";
import { answer } from "../controllers/assistant.controller";
import { jsonBody } from "../middlewares/jsonBody";
import { byAddress, limit } from "../middlewares/rateLimit";

export function assistantRoutes(context: Context): Router {
  return Router().post("/ai", limit(context, { name: "assistant", tries: 120, keyOf: byAddress }), jsonBody(), answer);
}
