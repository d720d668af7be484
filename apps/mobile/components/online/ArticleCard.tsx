import type { Article } from "@coach/domain/api";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Text } from "@/components/ui/Text";
import { ArticleTags } from "./ArticleTags";

/** `eyebrow` sets an article apart as the featured one. */
export function ArticleCard({ article, eyebrow }: { article: Article; eyebrow?: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      testID={eyebrow ? "featured-article" : "article"}
      onPress={() => navigation.navigate("Article", { articleId: article.id })}
    >
      {eyebrow ? <Eyebrow icon="newspaper-outline" label={eyebrow} /> : null}
      <Text variant={eyebrow ? "heading" : "cardTitle"}>{article.title}</Text>
      <Text color="secondary">{article.summary}</Text>
      <ArticleTags article={article} />
    </Card>
  );
}
