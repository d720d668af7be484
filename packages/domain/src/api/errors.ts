import { z } from "zod";

/** Every error code, with its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  /** The access token is missing, expired or revoked; from `/auth/refresh`, the session is over. */
  unauthorized: 401,
  /** From login, password change and account deletion. Refreshing the token does not help. */
  wrong_credentials: 401,
  /** The caller's role does not allow it. */
  forbidden: 403,
  /** The server was restored from a backup, and the owner has not confirmed this member yet. */
  held: 403,
  not_found: 404,
  /** The caller left or was removed, or the owner stopped sharing. Never sent to a team's owner. */
  removed: 404,
  email_taken: 409,
  team_taken: 409,
  too_many_teams: 409,
  owner_must_hand_over: 409,
  /** An author cannot like or report their own drill, or hide themselves. */
  own_drill: 409,
  already_liked: 409,
  /** `since` or `mark` is not in the server's log, or `since` was issued under another role. */
  reset: 409,
  too_large: 413,
  quota_exceeded: 413,
  not_an_image: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** `code` is any string, since a newer server may know more codes. `field` names the input of an `invalid` request. */
export const errorBodySchema = z.object({ error: z.string(), code: z.string(), field: z.string().optional() });
export type ErrorBody = z.infer<typeof errorBodySchema>;
