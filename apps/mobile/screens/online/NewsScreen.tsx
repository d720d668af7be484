import { NEWS_CATEGORIES, type NewsCategory } from "@coach/domain/api";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ArticleCard } from "@/components/online/ArticleCard";
import { LoadNotice } from "@/components/online/LoadNotice";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useNews } from "@/hooks/online/useNews";

const TOPICS = ["all", ...NEWS_CATEGORIES] as const;

export function NewsScreen(): ReactElement {
  const { t } = useTranslation();
  const { articles, loaded } = useNews({ refresh: true });
  const [topic, setTopic] = useState<NewsCategory | "all">("all");
  const shown = articles.filter(({ category }) => topic === "all" || category === topic);
  return (
    <Screen title={t("news.title")}>
      <LoadNotice {...loaded} />
      {articles.length > 0 && (
        <ChipGroup
          scroll
          hideLabel
          label={t("news.topic")}
          options={TOPICS.map((value) => ({ value, label: t(`news.categories.${value}`) }))}
          value={topic}
          onChange={setTopic}
        />
      )}
      {shown.map((article) => (
        <ArticleCard
          key={article.id}
          article={article}
          eyebrow={article === articles[0] ? t("news.featured") : undefined}
        />
      ))}
      {loaded.copy && shown.length === 0 && (
        <EmptyState icon="newspaper-outline" title={t("news.empty.title")} message={t("news.empty.message")} />
      )}
    </Screen>
  );
}
