import { z } from "zod";
import { daySchema, LANGUAGES } from "../records/fields";

export const NEWS_CATEGORIES = ["training", "tactics", "fitness", "mental", "youth"] as const;
export type NewsCategory = (typeof NEWS_CATEGORIES)[number];

export const newsQuerySchema = z.object({ language: z.enum(LANGUAGES).default("en") });

const articleSchema = z.object({
  id: z.string().min(1),
  title: z.string().min(1),
  summary: z.string(),
  /** A newer server may know more of them. */
  category: z.enum(NEWS_CATEGORIES).optional().catch(undefined),
  /** The day on which it appears, and is the featured one. */
  date: daySchema.optional(),
  modelWritten: z.boolean(),
  /** Only paragraphs, `##` headings, flat lists and bold. */
  markdown: z.string(),
});
export type Article = z.infer<typeof articleSchema>;

export const newsSchema = z.object({ articles: z.array(articleSchema) });
