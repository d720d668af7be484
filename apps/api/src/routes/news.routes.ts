import { Router } from "express";
import type { Context } from "../context";
import { listNews } from "../controllers/news.controller";
import { byAddress, limit } from "../middlewares/rateLimit";
import { createNewsReader } from "../services/news.service";

export function newsRoutes(context: Context): Router {
  const limited = limit(context, { name: "news", tries: 300, keyOf: byAddress });
  return Router().get("/news", limited, listNews(createNewsReader(context)));
}
