import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MomentField } from "@/components/ui/MomentField";
import type { FieldProps } from "@/hooks/useAppForm";
import { FieldPair } from "./FieldPair";

export function SpanFields({ start, end }: { start: FieldProps<string>; end: FieldProps<string> }): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <MomentField mode="date" label={t("calendar.focus.start")} {...start} />
      <MomentField mode="date" label={t("calendar.focus.end")} {...end} />
    </FieldPair>
  );
}
