import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";

interface PagerProps {
  /** From 0. */
  page: number;
  pages: number;
  onChange(page: number): void;
}

export function Pager({ page, pages, onChange }: PagerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row spread>
      <IconButton
        icon="chevron-back"
        fill="none"
        label={t("studio.pages.previous")}
        disabled={page === 0}
        onPress={() => onChange(page - 1)}
      />
      <Text variant="label" aria-live="polite">
        {t("studio.pages.current", { page: page + 1, pages })}
      </Text>
      <IconButton
        icon="chevron-forward"
        fill="none"
        label={t("studio.pages.next")}
        disabled={page === pages - 1}
        onPress={() => onChange(page + 1)}
      />
    </Row>
  );
}
