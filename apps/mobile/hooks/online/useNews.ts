import { type Article, newsSchema } from "@coach/domain/api";
import { editionOf } from "@coach/domain/news";
import { useMemo } from "react";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { createSavedReply } from "@/services/online/savedReply";
import { type Loaded, useSavedReply } from "./useSavedReply";

const FRESH_MS = 6 * 60 * 60_000;

const savedNews = createSavedReply("online.news", newsSchema);

/** Today's articles, the featured one first. Without `refresh`, a copy of the last few hours will do. */
export function useNews({ refresh = false } = {}): { articles: Article[]; loaded: Loaded<unknown> } {
  const { language } = useFormat();
  const today = useToday();
  // With `today`, an app that stays open looks for new articles each day.
  const request = useMemo(() => ({ path: "/news", query: { language } }), [language, today]);
  const loaded = useSavedReply(savedNews, request, refresh ? 0 : FRESH_MS);
  const all = loaded.copy?.reply.articles;
  return { articles: useMemo(() => editionOf(all ?? [], today), [all, today]), loaded };
}
