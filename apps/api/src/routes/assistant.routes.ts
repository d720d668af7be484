import { Router } from "express";
import type { Context } from "../context";
import { answer } from "../controllers/assistant.controller";
import { jsonBody } from "../middlewares/jsonBody";
import { byAddress, limit } from "../middlewares/rateLimit";

const MAX_BODY_BYTES = 16 * 1024;

export function assistantRoutes(context: Context): Router {
  return Router().post(
    "/ai",
    limit(context, { name: "assistant", tries: 120, keyOf: byAddress }),
    jsonBody(MAX_BODY_BYTES),
    answer,
  );
}
