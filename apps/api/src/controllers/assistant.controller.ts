import { advise } from "@coach/content/assistant";
import { adviceRequestSchema } from "@coach/domain/api";
import type { Request, Response } from "express";
import { parse } from "../lib/parse";

export function answer(req: Request, res: Response): void {
  res.json({ text: advise(parse(adviceRequestSchema, req.body)), source: "rules" });
}
