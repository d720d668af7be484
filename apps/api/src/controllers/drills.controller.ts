import { drillKeySchema, drillQuerySchema, publishRequestSchema, reportRequestSchema } from "@coach/domain/api";
import type { Request, Response } from "express";
import { z } from "zod";
import { parse } from "../lib/parse";
import { callerOf } from "../middlewares/requireUser";
import { drillNotFound, findDrill, listDrills } from "../services/drillBrowsing.service";
import { publishDrill, readShelf, unpublishDrill } from "../services/drillPublishing.service";
import * as reactions from "../services/drillReactions.service";

const drillPathSchema = z.object({ id: z.uuid() });
const keyPathSchema = z.object({ key: drillKeySchema });

/** The caller, and the drill that the path names. */
function reactionOf(req: Request): reactions.Reaction {
  const path = drillPathSchema.safeParse(req.params);
  if (!path.success) throw drillNotFound();
  return { userId: callerOf(req).userId, drillId: path.data.id };
}

export async function list(req: Request, res: Response): Promise<void> {
  res.json(await listDrills(req.context.db, callerOf(req).userId, parse(drillQuerySchema, req.query)));
}

export async function show(req: Request, res: Response): Promise<void> {
  const { userId, drillId } = reactionOf(req);
  res.json(await findDrill(req.context.db, userId, drillId));
}

export async function shelf(req: Request, res: Response): Promise<void> {
  res.json(await readShelf(req.context.db, callerOf(req).userId));
}

export async function publish(req: Request, res: Response): Promise<void> {
  const request = parse(publishRequestSchema, req.body);
  const { created, drill } = await publishDrill(req.context.db, callerOf(req).userId, request);
  res.status(created ? 201 : 200).json(drill);
}

export async function unpublish(req: Request, res: Response): Promise<void> {
  await unpublishDrill(req.context.db, callerOf(req).userId, parse(keyPathSchema, req.params).key);
  res.json({});
}

export async function like(req: Request, res: Response): Promise<void> {
  res.json({ likes: await reactions.likeDrill(req.context.db, reactionOf(req)) });
}

export async function report(req: Request, res: Response): Promise<void> {
  await reactions.reportDrill(req.context.db, reactionOf(req), parse(reportRequestSchema, req.body).reason);
  res.json({});
}

export async function hideAuthor(req: Request, res: Response): Promise<void> {
  await reactions.hideAuthor(req.context.db, reactionOf(req));
  res.json({});
}

export async function showAllAuthors(req: Request, res: Response): Promise<void> {
  await reactions.showAllAuthors(req.context.db, callerOf(req).userId);
  res.json({});
}
