import { FOCUS_AREAS, type Focus } from "@coach/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/ui/ChipGroup";
import type { FieldProps } from "@/hooks/useAppForm";

export function FocusField(field: FieldProps<Focus>): ReactElement {
  const { t } = useTranslation();
  const options = FOCUS_AREAS.map((value) => ({ value, label: t(`common.focus.${value}`) }));
  return <ChipGroup label={t("drills.focus")} options={options} {...field} />;
}
