import { newsQuerySchema } from "@coach/domain/api";
import type { RequestHandler } from "express";
import { parse } from "../lib/parse";
import type { NewsReader } from "../services/news.service";

export function listNews(readNews: NewsReader): RequestHandler {
  return async (req, res) => {
    res.json({ articles: await readNews(parse(newsQuerySchema, req.query).language) });
  };
}
