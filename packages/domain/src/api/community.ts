import { z } from "zod";
import { type Diagram, diagramSchema } from "../records/diagram";
import { focusSchema } from "../records/fields";
import { DRILL_ROLES } from "../records/training";

export const COMMUNITY_LIMITS = {
  titleLength: 60,
  descriptionLength: 4000,
  authorLength: 40,
  items: 120,
  pointsOfALine: 32,
  /** All lines together, in percent of the pitch. Drawing time grows with it. */
  lineLength: 4000,
  drillsOfAnAuthor: 200,
  pageDrills: 20,
} as const;

/** Control characters but tab and line breaks, half a surrogate pair, and overrides that turn text around. */
const UNPRINTABLE = /[^\P{Cc}\t\n\r]|[\p{Cs}\u202a-\u202e\u2066-\u2069]/u;
const EMAIL_ADDRESS = /[^\s@]@[\p{L}\d-]+\.\p{L}{2}/u;

/** The messages of this file's own checks, by the name that the app translates. */
export const PUBLISHING_FAULTS = {
  unprintable: "Contains an invisible control character",
  email: "Contains an e-mail address",
  diagram: "The diagram has too many items or lines",
} as const;

function publicText(most: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(most, { abort: true })
    .refine((text) => !UNPRINTABLE.test(text), PUBLISHING_FAULTS.unprintable)
    .refine((text) => !EMAIL_ADDRESS.test(text), PUBLISHING_FAULTS.email);
}

function isQuickToDraw({ items }: Diagram): boolean {
  const lines = items.flatMap((item) => ("points" in item ? [item.points] : []));
  let length = 0;
  for (const points of lines) {
    if (points.length > COMMUNITY_LIMITS.pointsOfALine) return false;
    points.forEach(([x, y], index) => {
      const [fromX, fromY] = points[index - 1] ?? [x, y];
      length += Math.hypot(x - fromX, y - fromY);
    });
  }
  return items.length <= COMMUNITY_LIMITS.items && length <= COMMUNITY_LIMITS.lineLength;
}

function hasPrintableLabels({ items }: Diagram): boolean {
  return items.every((item) => item.kind !== "player" || !UNPRINTABLE.test(item.label ?? ""));
}

const oneLine = (text: string): string => text.replace(/\s+/g, " ");
const playersSchema = z.int().min(1).max(40);
const ageSchema = z.int().min(6).max(20);

export const authorNameSchema = publicText(COMMUNITY_LIMITS.authorLength).overwrite(oneLine);

/** All that is ever published of a drill. Other fields are dropped. */
export const drillContentSchema = z
  .object({
    title: publicText(COMMUNITY_LIMITS.titleLength).min(1).overwrite(oneLine),
    description: publicText(COMMUNITY_LIMITS.descriptionLength).default(""),
    focus: focusSchema,
    role: z.enum(DRILL_ROLES).default("main"),
    minPlayers: playersSchema,
    maxPlayers: playersSchema,
    minAge: ageSchema.default(6),
    maxAge: ageSchema.default(20),
    durationMin: z.int().min(1).max(120),
    diagram: diagramSchema
      .refine(isQuickToDraw, PUBLISHING_FAULTS.diagram)
      .refine(hasPrintableLabels, PUBLISHING_FAULTS.unprintable),
  })
  .refine((drill) => drill.minPlayers <= drill.maxPlayers, { path: ["maxPlayers"], error: "Is below minPlayers" })
  .refine((drill) => drill.minAge <= drill.maxAge, { path: ["maxAge"], error: "Is below minAge" });
export type DrillContent = z.infer<typeof drillContentSchema>;

/** The author's own name for a publication, which nobody else sees. The app uses the drill's id. */
export const drillKeySchema = z.string().regex(/^[\w-]{1,64}$/);

/** `POST /drills` → 201 `CommunityDrill`. A known `key` replaces that drill, keeps its likes and answers 200. */
export const publishRequestSchema = drillContentSchema.safeExtend({
  key: drillKeySchema.optional(),
  /** Chosen for publishing. The account's name is never shown, since it may come from the e-mail address. */
  author: authorNameSchema.default(""),
});
export type PublishRequest = z.infer<typeof publishRequestSchema>;

export const communityDrillSchema = drillContentSchema.safeExtend({
  id: z.uuid(),
  author: authorNameSchema,
  likes: z.int().min(0),
  liked: z.boolean(),
  /** Sent to its author alone. */
  key: drillKeySchema.optional(),
});
export type CommunityDrill = z.infer<typeof communityDrillSchema>;

export const DRILL_VIEWS = ["newest", "popular", "own"] as const;
export type DrillView = (typeof DRILL_VIEWS)[number];

/** `GET /drills` → `DrillPage`. */
export const drillQuerySchema = z.object({
  view: z.enum(DRILL_VIEWS).default("newest"),
  focus: focusSchema.optional(),
  age: z.coerce.number().pipe(ageSchema).optional(),
  players: z.coerce.number().pipe(playersSchema).optional(),
  search: z.string().max(100).optional(),
  /** The page before's `next`. */
  after: z.string().max(100).optional(),
});
export type DrillQuery = z.infer<typeof drillQuerySchema>;

/** A drill that this app cannot read, or should not draw, is left out and does not spoil its page. */
export const drillPageSchema = z.object({
  drills: z
    .array(z.unknown())
    .transform((all) => all.flatMap((each) => communityDrillSchema.safeParse(each).data ?? [])),
  next: z.string().optional(),
});
export type DrillPage = z.infer<typeof drillPageSchema>;

/** `GET /drills/mine`. */
export const shelfSchema = z.object({
  published: z.array(z.object({ key: z.string(), likes: z.int() })),
  hiddenAuthors: z.int(),
});
export type Shelf = z.infer<typeof shelfSchema>;

/** `POST /drills/:id/like`. */
export const likeReplySchema = z.object({ likes: z.int() });

export const REPORT_REASONS = ["unsafe", "offensive", "personal", "spam"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** `POST /drills/:id/report` → `{}`. */
export const reportRequestSchema = z.object({ reason: z.enum(REPORT_REASONS) });
