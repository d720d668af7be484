import { type Predictions, predictionsQuerySchema } from "@coach/domain/api";
import type { Request, Response } from "express";
import { parse } from "../lib/parse";
import { predictNextMatchDay } from "../services/predictions.service";

export async function listPredictions(req: Request, res: Response): Promise<void> {
  const { db, env } = req.context;
  const { day = new Date().toISOString().slice(0, 10) } = parse(predictionsQuerySchema, req.query);
  res.json({ ...(await predictNextMatchDay(db, day)), credit: env.FIXTURES_CREDIT } satisfies Predictions);
}
