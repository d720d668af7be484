import type { ErrorCode } from "@coach/domain/api";

/** A refusal that the client is told about. Its code decides the HTTP status. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** A problem that whoever runs the server can mend. It is printed without a stack. */
export class OperatorError extends Error {}

export function messageOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? messageOf(error.cause) : error.message || String((error as NodeJS.ErrnoException).code);
}
