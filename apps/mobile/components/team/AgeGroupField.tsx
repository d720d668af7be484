import { AGE_GROUPS, type AgeGroup } from "@coach/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/ui/ChipGroup";
import type { FieldProps } from "@/hooks/useAppForm";

export function AgeGroupField(field: FieldProps<AgeGroup>): ReactElement {
  const { t } = useTranslation();
  const options = AGE_GROUPS.map((value) => ({ value, label: value === "adult" ? t("common.adults") : value }));
  return <ChipGroup label={t("squad.team.ageGroup")} options={options} {...field} />;
}
