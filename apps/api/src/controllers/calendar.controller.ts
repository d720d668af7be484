import { calendarSubscriptionRequestSchema } from "@coach/domain/api";
import type { Request, Response } from "express";
import { ApiError } from "../lib/errors";
import { parse } from "../lib/parse";
import { readSubscription, startSubscription, stopSubscription } from "../services/calendar.service";
import { findFeed } from "../services/calendarFeed.service";
import { seatOf } from "./seatOf";

export async function read(req: Request, res: Response): Promise<void> {
  res.json(await readSubscription(req.context, seatOf(req)));
}

export async function start(req: Request, res: Response): Promise<void> {
  const { language } = parse(calendarSubscriptionRequestSchema, req.body);
  res.status(201).json(await startSubscription(req.context, seatOf(req), language));
}

export async function stop(req: Request, res: Response): Promise<void> {
  res.json(await stopSubscription(req.context, seatOf(req)));
}

export async function feed(req: Request, res: Response): Promise<void> {
  const secret = String(req.params.secret);
  const found = /^[\w-]+$/.test(secret) && (await findFeed(req.context, secret));
  if (!found) throw new ApiError("not_found", "Calendar not found");
  const headers = { ETag: `W/"${found.version}"`, "Cache-Control": "private, no-cache", "X-Robots-Tag": "noindex" };
  if (req.headers["if-none-match"] === headers.ETag) {
    res.set(headers).status(304).end();
  } else {
    const text = await found.write();
    res.set(headers).type("text/calendar").send(text);
  }
}
