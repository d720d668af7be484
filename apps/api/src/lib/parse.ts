import type { z } from "zod";
import { ApiError } from "./errors";

/** Checks a request's body, query or parameters, and refuses it with the first field that is wrong. */
export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input ?? {});
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = issue?.path.join(".") || undefined;
  throw new ApiError("invalid", `${field ?? "request"}: ${issue?.message}`, field);
}
