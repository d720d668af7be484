import type { Article } from "@coach/domain/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { useFormat } from "@/hooks/useFormat";

export function ArticleTags({ article: { category, date, modelWritten } }: { article: Article }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row wrap gap={6}>
      {category && <Pill tone="accent" label={t(`news.categories.${category}`)} />}
      {date ? <Pill label={format.day(date, "date")} /> : null}
      {modelWritten && <Pill label={t("news.modelWritten")} />}
    </Row>
  );
}
