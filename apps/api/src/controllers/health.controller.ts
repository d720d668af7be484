import type { Request, Response } from "express";
import { assertDatabaseAnswers } from "../services/upkeep.service";

export async function checkHealth(req: Request, res: Response): Promise<void> {
  await assertDatabaseAnswers(req.context);
  res.json({ status: "ok" });
}
