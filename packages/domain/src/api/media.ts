import { z } from "zod";
import { teamIdSchema } from "./teams";

export const mediaIdSchema = z.string().regex(/^[\w-]{8,64}$/);

/**
 * The text fields of the multipart `POST /media`, beside `file` (JPEG, PNG, WebP, GIF, AVIF or HEIC). It answers 201,
 * or 200 if that team has that id already. `GET /media/:id` needs the bearer token.
 */
export const uploadFieldsSchema = z.object({ teamId: teamIdSchema.optional(), id: mediaIdSchema.optional() });
export const uploadResponseSchema = z.object({ url: z.string() });

const MEDIA_MENTION = /\/media\/([\w-]{8,64})/g;

/** The ids of the pictures that a record's JSON text mentions, whatever its type. */
export function mentionedMediaIds(json: string): string[] {
  if (!json.includes("/media/")) return [];
  return [...new Set(Array.from(json.matchAll(MEDIA_MENTION), ([, id]) => id as string))];
}
