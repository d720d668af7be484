import { EVENT_TYPES, type EventType } from "@coach/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup, type Choice } from "@/components/ui/ChipGroup";

interface TypeFilterProps {
  type?: EventType;
  onChange(type: EventType | undefined): void;
  /** One line with no label above it. */
  compact?: boolean;
}

export function TypeFilter({ type, onChange, compact }: TypeFilterProps): ReactElement {
  const { t } = useTranslation();
  const options: Choice<EventType | undefined>[] = [
    { value: undefined, label: t("calendar.tools.all") },
    ...EVENT_TYPES.map((value) => ({ value, label: t(`common.eventType.${value}`) })),
  ];
  return (
    <ChipGroup
      label={t("calendar.tools.show")}
      hideLabel={compact}
      scroll={compact}
      options={options}
      value={type}
      onChange={onChange}
    />
  );
}
