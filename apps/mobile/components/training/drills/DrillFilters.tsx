import { AGE_GROUPS, ageOf, FOCUS_AREAS, type Focus } from "@coach/domain";
import { type DrillFilter, SESSION_PLAYERS } from "@coach/domain/training";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Stepper } from "@/components/ui/Stepper";
import { TextField } from "@/components/ui/TextField";
import { ageText } from "@/services/training/drillWords";

interface DrillFiltersProps {
  filter: DrillFilter;
  onChange(filter: DrillFilter): void;
}

/** One step below the least count stands for any count. */
const ANY_COUNT = SESSION_PLAYERS.min - 1;

export function DrillFilters({ filter, onChange }: DrillFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const any = { value: undefined, label: t("drills.any") };
  return (
    <>
      <Row gap={6}>
        <TextField
          grow
          hideLabel
          label={t("drills.search")}
          placeholder={t("drills.search")}
          returnKeyType="search"
          autoCorrect={false}
          maxLength={100}
          value={filter.search}
          onChange={(search) => onChange({ ...filter, search })}
        />
        <IconButton
          icon="options-outline"
          size={50}
          label={t("drills.filters")}
          fill={filter.age || filter.players ? "accent" : "inset"}
          onPress={() => setOpen(true)}
        />
      </Row>
      <ChipGroup<Focus | undefined>
        scroll
        hideLabel
        label={t("drills.focus")}
        options={[any, ...FOCUS_AREAS.map((value) => ({ value, label: t(`common.focus.${value}`) }))]}
        value={filter.focus}
        onChange={(focus) => onChange({ ...filter, focus })}
      />
      <Sheet title={t("drills.filters")} open={open} onClose={() => setOpen(false)}>
        <ChipGroup<number | undefined>
          label={t("drills.age")}
          options={[any, ...AGE_GROUPS.map(ageOf).map((value) => ({ value, label: ageText(t, value) }))]}
          value={filter.age}
          onChange={(age) => onChange({ ...filter, age })}
        />
        <Stepper
          label={t("drills.playerCount")}
          min={ANY_COUNT}
          max={SESSION_PLAYERS.max}
          value={filter.players ?? ANY_COUNT}
          describe={(count) => (count === ANY_COUNT ? any.label : String(count))}
          onChange={(count) => onChange({ ...filter, players: count === ANY_COUNT ? undefined : count })}
        />
        <Button label={t("common.done")} onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
