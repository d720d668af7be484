import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Text } from "@/components/ui/Text";
import { useNews } from "@/hooks/online/useNews";
import { ArticleCard } from "./ArticleCard";

/** Home's card. It is also what fetches the articles for offline use. */
export function NewsTeaser(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { articles, loaded } = useNews();
  if (articles[0]) return <ArticleCard article={articles[0]} eyebrow={t("news.featured")} />;
  if (!loaded.failure) return null;
  return (
    <Card onPress={() => navigation.navigate("News")}>
      <Eyebrow icon="newspaper-outline" label={t("news.title")} />
      <Text color="secondary">{t("news.teaserFallback")}</Text>
    </Card>
  );
}
