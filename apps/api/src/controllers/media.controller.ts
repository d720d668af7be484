import { randomUUID } from "node:crypto";
import { mediaIdSchema, uploadFieldsSchema } from "@coach/domain/api";
import type { Request, Response } from "express";
import { ApiError } from "../lib/errors";
import { parse } from "../lib/parse";
import { callerOf } from "../middlewares/requireUser";
import { findPicture, storePicture } from "../services/media.service";

export async function upload(req: Request, res: Response): Promise<void> {
  const { teamId, id = randomUUID() } = parse(uploadFieldsSchema, req.body);
  if (!req.file) throw new ApiError("invalid", 'The form has no "file"', "file");
  const created = await storePicture(req.context, { userId: callerOf(req).userId, teamId, id, bytes: req.file.buffer });
  res.status(created ? 201 : 200).json({ url: `/media/${id}` });
}

export async function download(req: Request, res: Response): Promise<void> {
  const id = mediaIdSchema.safeParse(req.params.id);
  const picture = id.success && (await findPicture(req.context, callerOf(req).userId, id.data));
  if (!picture) throw new ApiError("not_found", "Picture not found");
  res.setHeader("Content-Security-Policy", "default-src 'none'; sandbox");
  res.type(picture.contentType).send(picture.bytes);
}
