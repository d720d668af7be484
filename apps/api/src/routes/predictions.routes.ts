import { Router } from "express";
import type { Context } from "../context";
import { listPredictions } from "../controllers/predictions.controller";
import { byAddress, limit } from "../middlewares/rateLimit";

export function predictionRoutes(context: Context): Router {
  const limited = limit(context, { name: "predictions", tries: 120, keyOf: byAddress });
  return Router().get("/predictions", limited, listPredictions);
}
