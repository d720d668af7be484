import { LIMITS } from "@coach/domain/api";
import type { NextFunction, Request, Response } from "express";
import multer, { MulterError } from "multer";
import { ApiError } from "../lib/errors";

const readForm = multer({ limits: { fileSize: LIMITS.mediaBytes, files: 1, fields: 8, fieldSize: 1024 } }).single(
  "file",
);

/** Reads a multipart form with one `file` into memory. */
export function pictureUpload(req: Request, res: Response, next: NextFunction): void {
  readForm(req, res, (error: unknown) => {
    if (!error) return next();
    if (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE") {
      return next(new ApiError("too_large", "A picture may have 5 MB at most", "file"));
    }
    next(new ApiError("invalid", 'Send a multipart form with one picture as "file"', "file"));
  });
}
