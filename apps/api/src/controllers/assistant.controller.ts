import { adviceRequestSchema } from "@coach/domain/api";
import type { Request, Response } from "express";
import { parse } from "../lib/parse";
import { giveAdvice } from "../services/assistant.service";

export async function answer(req: Request, res: Response): Promise<void> {
  const request = parse(adviceRequestSchema, req.body);
  // A model stops working for a coach who has left.
  const left = new AbortController();
  res.once("close", () => left.abort());
  res.json(await giveAdvice(req.context, request, left.signal));
}
