import { z } from "zod";
import { LANGUAGES } from "../records/fields";

export const ROLES = ["owner", "staff", "viewer"] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const teamIdSchema = z.string().regex(/^[\w.:-]{1,64}$/);

/** `POST /sync/teams/:id/rotate` → both, new. */
export const teamIdsSchema = z.object({ syncId: z.string(), viewId: z.string() });
export type TeamIds = z.infer<typeof teamIdsSchema>;

/** `POST /sync/teams` → `SharedTeam`: 201, or 200 when the owner repeats it. */
export const shareRequestSchema = z.object({ teamId: teamIdSchema });
export const sharedTeamSchema = teamIdsSchema.extend({ teamId: z.string(), role: z.literal("owner") });
export type SharedTeam = z.infer<typeof sharedTeamSchema>;

/** `name` is empty until the team record has been pushed. A viewer gets `viewId` alone, a held member neither ID. */
export const teamListingSchema = teamIdsSchema.partial().extend({
  id: z.string(),
  name: z.string(),
  role: roleSchema,
  held: z.boolean().optional(),
  /** For the owner: how many members wait to be confirmed, if any do. */
  heldMembers: z.number().optional(),
});
export type TeamListing = z.infer<typeof teamListingSchema>;
/** `GET /sync/teams`. */
export const teamsResponseSchema = z.object({ teams: z.array(teamListingSchema) });

/** `POST /sync/join` → `JoinResponse`. The server normalises the ID. Joining with a current ID also ends a hold. */
export const joinRequestSchema = z.object({
  syncId: z.string().max(200),
  role: z.enum(["staff", "viewer"]).optional(),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;
export const joinResponseSchema = z.object({ team: z.object({ id: z.string(), name: z.string() }), role: roleSchema });
export type JoinResponse = z.infer<typeof joinResponseSchema>;

/** A `held` member waits, after a restore, for the owner's `POST /sync/teams/:id/members/:userId/confirm`. */
export const memberSchema = z.object({
  userId: z.string(),
  name: z.string(),
  role: roleSchema,
  held: z.boolean().optional(),
  /** The `device` of their last pushes. */
  devices: z.array(z.string()).optional(),
});
export type Member = z.infer<typeof memberSchema>;
/** `GET /sync/teams/:id/members`, and the answer to a role change or a confirmation. */
export const membersResponseSchema = z.object({ members: z.array(memberSchema) });

/** `PATCH /sync/teams/:id/members/:userId`. `owner` hands the team over, and the former owner becomes staff. */
export const changeRoleRequestSchema = z.object({ role: roleSchema });

/** `DELETE /sync/teams/:id/members/:userId`: the new IDs when the owner removed someone, `{}` on leaving. */
export const removeMemberResponseSchema = teamIdsSchema.partial();

/**
 * `/sync/teams/:id/calendar`: GET reads it (owner and staff), POST switches it on or replaces its address (owner),
 * DELETE switches it off (owner). `url` is `/calendar/<secret>.ics` on this server, or null while it is off.
 */
export const calendarSubscriptionSchema = z.object({ url: z.string().nullable() });
export type CalendarSubscription = z.infer<typeof calendarSubscriptionSchema>;
export const calendarSubscriptionRequestSchema = z.object({ language: z.enum(LANGUAGES).default("en") });
