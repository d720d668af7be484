import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ArticleTags } from "@/components/online/ArticleTags";
import { LoadNotice } from "@/components/online/LoadNotice";
import { Prose } from "@/components/online/Prose";
import { TextSizeButton } from "@/components/online/TextSizeButton";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useNews } from "@/hooks/online/useNews";
import type { ScreenProps } from "@/navigation/types";

export function ArticleScreen({ route, navigation }: ScreenProps<"Article">): ReactElement {
  const { t } = useTranslation();
  const { articles, loaded } = useNews();
  const article = articles.find(({ id }) => id === route.params.articleId);
  return (
    <Screen title={t("news.title")} actions={article && <TextSizeButton />}>
      {!loaded.copy && <LoadNotice {...loaded} />}
      {loaded.copy && !article && <EmptyState icon="newspaper-outline" title={t("news.gone")} />}
      {article && (
        <Card>
          <ArticleTags article={article} />
          <Text role="heading" aria-level={2} variant="stat">
            {article.title}
          </Text>
          <Prose markdown={article.markdown} />
        </Card>
      )}
      {loaded.copy && <Button variant="soft" label={t("news.more")} onPress={() => navigation.popTo("News")} />}
    </Screen>
  );
}
