import { ERROR_STATUS, type ErrorBody } from "@coach/domain/api";
import type { NextFunction, Request, Response } from "express";
import { ApiError } from "../lib/errors";

/** Express and its body parser mark what is the client's fault with a 4xx `status`. */
function asRefusal(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  const { status = 500, type } = (error ?? {}) as { status?: number; type?: string };
  if (status === 413) return new ApiError("too_large", "The request is too large");
  if (status === 404) return new ApiError("not_found", "Not found");
  if (type === "entity.parse.failed") return new ApiError("invalid", "The body is not valid JSON");
  return status >= 400 && status < 500 ? new ApiError("invalid", "The request cannot be read") : undefined;
}

export function answerNotFound(): never {
  throw new ApiError("not_found", "Not found");
}

export function answerError(error: unknown, req: Request, res: Response, _next: NextFunction): void {
  const refusal = asRefusal(error);
  if (!refusal) req.context.log.error({ error }, "request failed");
  if (res.headersSent) {
    res.destroy();
    return;
  }
  const { code, message, field } = refusal ?? new ApiError("internal", "Something went wrong. Try again.");
  res.status(ERROR_STATUS[code]).json({ error: message, code, field } satisfies ErrorBody);
}
