import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MomentField } from "@/components/ui/MomentField";
import { Row } from "@/components/ui/Row";
import type { FieldProps } from "@/hooks/useAppForm";

export function SpanFields({ start, end }: { start: FieldProps<string>; end: FieldProps<string> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <MomentField grow mode="date" label={t("calendar.focus.start")} {...start} />
      <MomentField grow mode="date" label={t("calendar.focus.end")} {...end} />
    </Row>
  );
}
