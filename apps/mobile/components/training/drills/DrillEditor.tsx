import { ageOf, DRILL_ROLES, PERSONAL } from "@coach/domain";
import { DRILL_SHAPES, type Drill, SESSION_PLAYERS } from "@coach/domain/training";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PitchDiagram } from "@/components/training/pitch/PitchDiagram";
import { PitchEditor } from "@/components/training/pitch/PitchEditor";
import { Button } from "@/components/ui/Button";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Screen } from "@/components/ui/Screen";
import { Segmented } from "@/components/ui/Segmented";
import { Stepper } from "@/components/ui/Stepper";
import { TextField } from "@/components/ui/TextField";
import { BUILDERS, useDrillForm } from "@/hooks/training/useDrillForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useRecords } from "@/hooks/useTeam";
import { showToast } from "@/services/toast";
import { ageText } from "@/services/training/drillWords";
import { FocusField } from "./FocusField";
import { RangeSteppers } from "./RangeSteppers";

interface DrillEditorProps {
  /** The drill to change, or to copy if it is not the coach's own. */
  original?: Drill;
  onSaved(drillId: string, publish: boolean): void;
}

export function DrillEditor({ original, onSaved }: DrillEditorProps): ReactElement {
  const { t } = useTranslation();
  const own = Boolean(useRecords(PERSONAL).drill[original?.id ?? ""]);
  const form = useDrillForm(original, own);
  const { field, builder, diagram } = form;
  const leave = useLeaveGuard(form.dirty);

  const saveAnd = ({ publish }: { publish: boolean }): (() => Promise<void>) =>
    form.saveThen((drillId) => {
      if (!publish) showToast(t("drills.creator.saved"));
      leave(() => onSaved(drillId, publish));
    });
  const downloaded = own && original?.source === "community";

  return (
    <Screen
      title={t(own ? "drills.creator.editTitle" : "drills.creator.title")}
      footer={
        <ButtonPair>
          {!downloaded && (
            <Button
              size="large"
              variant="soft"
              label={t("community.publish.action")}
              disabled={form.saving}
              onPress={saveAnd({ publish: true })}
            />
          )}
          <Button size="large" label={t("common.save")} disabled={form.saving} onPress={saveAnd({ publish: false })} />
        </ButtonPair>
      }
    >
      <Segmented
        label={t("drills.creator.builder")}
        options={BUILDERS.map((value) => ({ value, label: t(`drills.creator.builders.${value}`) }))}
        value={builder}
        onChange={form.chooseBuilder}
      />
      <TextField label={t("drills.creator.name")} {...field("title")} />
      {builder === "template" && (
        <ChipGroup
          label={t("drills.creator.shape")}
          options={DRILL_SHAPES.map((value) => ({ value, label: t(`drills.shapes.${value}.title`) }))}
          value={form.shape}
          onChange={form.chooseShape}
        />
      )}
      {builder === "quick" && (
        <TextField
          multiline
          label={t("drills.creator.description")}
          hint={t("drills.creator.quickHint")}
          {...field("description")}
        />
      )}
      {builder === "field" ? (
        <PitchEditor diagram={diagram} onChange={form.draw} />
      ) : (
        <PitchDiagram diagram={diagram} label={t("pitch.canvas", { count: diagram.items.length })} />
      )}
      <Card>
        <RangeSteppers
          labels={[t("drills.creator.minPlayers"), t("drills.creator.maxPlayers")]}
          from={field("minPlayers")}
          to={field("maxPlayers")}
          min={2}
          max={SESSION_PLAYERS.max}
        />
        {builder !== "quick" && (
          <TextField
            multiline
            label={t("drills.creator.description")}
            style={{ minHeight: 190 }}
            {...field("description")}
          />
        )}
        <FocusField {...field("focus")} />
        <ChipGroup
          label={t("drills.creator.role")}
          options={DRILL_ROLES.map((value) => ({ value, label: t(`drills.role.${value}`) }))}
          {...field("role")}
        />
        <Stepper
          label={t("drills.creator.duration")}
          min={5}
          max={60}
          step={5}
          describe={(count) => t("common.minutes", { count })}
          {...field("durationMin")}
        />
        <RangeSteppers
          labels={[t("drills.creator.minAge"), t("drills.creator.maxAge")]}
          from={field("minAge")}
          to={field("maxAge")}
          min={ageOf("U6")}
          max={ageOf("adult")}
          describe={(age) => (age === ageOf("adult") ? "19+" : ageText(t, age))}
        />
      </Card>
    </Screen>
  );
}
