import { changedFields, setRecord } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import type { Goal } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Stack } from "@/components/ui/Stack";
import { TextField } from "@/components/ui/TextField";
import { useAppForm } from "@/hooks/useAppForm";
import { optionalText } from "@/lib/formFields";
import { save } from "@/store/save";
import { dropGoal } from "./dropGoal";
import { ScorerGrid } from "./ScorerGrid";

const LAST_MINUTE = 150;
const LONGEST_NAME = 60;

const schema = z.object({
  minute: z
    .string()
    .trim()
    .refine((text) => /^\d*$/.test(text) && Number(text) <= LAST_MINUTE, "lineup.live.badMinute")
    .transform((text) => (text ? Number(text) : undefined)),
  scorerName: optionalText(LONGEST_NAME).transform((text) => text || undefined),
});

type Scorer = Pick<Goal, "scorerId" | "scorerName" | "ownGoal">;
const NOBODY: Scorer = { scorerId: undefined, scorerName: undefined, ownGoal: undefined };

interface GoalSheetProps {
  goal: Goal;
  event: CalendarEvent;
  onClose(): void;
}

/** The goal is stored already. One tap on a scorer adds the name and closes it, and closing keeps what was typed. */
export function GoalSheet({ goal, event, onClose }: GoalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { field, dirty, submit } = useAppForm(schema, {
    minute: String(goal.minute ?? ""),
    scorerName: goal.scorerName ?? "",
  });

  const saveWith = (tapped?: Scorer): Promise<void> =>
    submit(async ({ minute, scorerName }) => {
      const scorer = tapped ?? (scorerName ? { scorerName } : { scorerId: goal.scorerId, ownGoal: goal.ownGoal });
      const fields = changedFields(goal, { ...NOBODY, ...scorer, minute });
      if (await save([setRecord(goal.teamId, "goal", goal.id, fields)])) onClose();
    })();
  const remove = async (): Promise<void> => {
    if (await dropGoal(goal)) onClose();
  };

  return (
    <Sheet open title={t("lineup.live.whoScored")} onClose={() => (dirty ? saveWith().then(onClose) : onClose())}>
      <Row align="flex-start">
        <Stack style={{ width: 104 }}>
          <TextField label={t("lineup.live.minute")} inputMode="numeric" selectTextOnFocus {...field("minute")} />
        </Stack>
        <TextField
          grow
          label={t(goal.side === "us" ? "lineup.live.guest" : "lineup.live.scorer")}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={LONGEST_NAME}
          onSubmitEditing={() => saveWith()}
          {...field("scorerName")}
        />
      </Row>
      {goal.side === "us" && (
        <ScorerGrid
          event={event}
          scorerId={goal.scorerId}
          onPick={(scorerId) => saveWith(scorerId === goal.scorerId ? NOBODY : { scorerId })}
        />
      )}
      <Row gap={8} align="stretch">
        <IconButton
          icon="trash-outline"
          size={48}
          color="danger"
          label={t("lineup.live.removeGoal")}
          onPress={remove}
        />
        <Button
          grow
          size="small"
          variant="neutral"
          label={t(goal.ownGoal ? "lineup.live.noOwnGoal" : "lineup.live.ownGoal")}
          onPress={() => saveWith(goal.ownGoal ? NOBODY : { ownGoal: true })}
        />
        <Button grow size="small" label={t("common.save")} onPress={() => saveWith()} />
      </Row>
    </Sheet>
  );
}
