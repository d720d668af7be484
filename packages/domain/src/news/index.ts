import type { Article } from "../api/news";
import type { Day } from "../records/fields";
import { dayNumber } from "../time/days";

/** Takes one article of each category in turn, so that two days in a row seldom share one. */
function inRotation(articles: Article[]): Article[] {
  const seen = new Map<Article["category"], number>();
  return articles
    .map((article) => {
      const round = seen.get(article.category) ?? 0;
      seen.set(article.category, round + 1);
      return { article, round, category: article.category ?? "" };
    })
    .sort((a, b) => a.round - b.round || a.category.localeCompare(b.category))
    .map(({ article }) => article);
}

/**
 * What there is to read on a day, the featured article first: the one dated that day, or else the next in turn.
 * Dated articles follow, the newest first, and then the undated in the order in which they were last featured.
 */
export function editionOf(articles: Article[], today: Day): Article[] {
  const dated = articles
    .filter(({ date }) => date && date <= today)
    .sort((a, b) => (b.date ?? "").localeCompare(a.date ?? ""));
  const rotation = inRotation(articles.filter(({ date }) => !date));
  const turn = (Math.abs(dayNumber(today)) % Math.max(1, rotation.length)) + 1;
  const undated = [...rotation.slice(turn), ...rotation.slice(0, turn)].reverse();
  return dated[0]?.date === today ? [...dated, ...undated] : [...undated.slice(0, 1), ...dated, ...undated.slice(1)];
}
