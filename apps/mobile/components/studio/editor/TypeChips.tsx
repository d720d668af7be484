import type { GraphicType } from "@coach/graphics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { GRAPHIC_TYPES } from "@/services/studio/subjects";

export function TypeChips({
  value,
  onChange,
}: {
  value: GraphicType;
  onChange(type: GraphicType): void;
}): ReactElement {
  const { t } = useTranslation();
  const options = GRAPHIC_TYPES.map((type) => ({ value: type, label: t(`graphics.types.${type}`) }));
  return <ChipGroup scroll hideLabel label={t("studio.type")} options={options} value={value} onChange={onChange} />;
}
