import { Router } from "express";
import * as media from "../controllers/media.controller";
import { pictureUpload } from "../middlewares/pictureUpload";
import { requireUser } from "../middlewares/requireUser";

export function mediaRoutes(): Router {
  return Router()
    .post("/media", requireUser, pictureUpload, media.upload)
    .get("/media/:id", requireUser, media.download);
}
