import { z } from "zod";

/** Percent of the playing area: x from the left, y from the top. We attack upwards. */
const percent = z.number().min(0).max(100);
const at = { x: percent, y: percent };

const diagramItemSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("player"),
    side: z.enum(["us", "them", "neutral", "keeper", "coach"]),
    label: z.string().max(3).optional(),
    ...at,
  }),
  z.object({ kind: z.enum(["ball", "cone"]), ...at }),
  z.object({
    kind: z.literal("goal"),
    size: z.enum(["full", "mini"]),
    /** Where its mouth opens. */
    facing: z.enum(["up", "down", "left", "right"]),
    ...at,
  }),
  z.object({
    kind: z.enum(["pass", "run", "dribble", "shot", "line"]),
    points: z
      .array(z.tuple([percent, percent]))
      .min(2)
      .max(400),
  }),
  /** x and y are its top left corner. */
  z.object({ kind: z.literal("zone"), ...at, width: percent, height: percent }),
]);

export const diagramSchema = z.object({
  /** `full` is upright, `half` has its goal at the top, and `grid` is plain grass, four wide to three high. */
  pitch: z.enum(["full", "half", "grid"]),
  items: z.array(diagramItemSchema).max(300),
});

export type Diagram = z.infer<typeof diagramSchema>;
export type DiagramItem = z.infer<typeof diagramItemSchema>;
