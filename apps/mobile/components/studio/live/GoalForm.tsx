import { changedFields, type Player, removeRecord, setRecord } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import { type Goal, isUnavailable, lineupOf, spotOf } from "@coach/domain/match";
import { fullName, squadOn } from "@coach/domain/squad";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { TextField } from "@/components/ui/TextField";
import { useAppForm } from "@/hooks/useAppForm";
import { useRecords } from "@/hooks/useTeam";
import { optionalText } from "@/lib/formFields";
import { save } from "@/store/save";

const LAST_MINUTE = 150;
const OWN_GOAL = "own goal";

const schema = z.object({
  minute: z
    .string()
    .trim()
    .refine((text) => /^\d*$/.test(text) && Number(text) <= LAST_MINUTE, "lineup.live.badMinute")
    .transform((text) => (text ? Number(text) : undefined)),
  scorerName: optionalText(60).transform((text) => text || undefined),
});

type Scorer = Pick<Goal, "scorerId" | "scorerName" | "ownGoal">;
const NOBODY: Scorer = { scorerId: undefined, scorerName: undefined, ownGoal: undefined };

interface GoalFormProps {
  goal: Goal;
  event: CalendarEvent;
  onDone(): void;
}

/** The goal is stored already. One tap on a scorer adds the name and closes the form. */
export function GoalForm({ goal, event, onDone }: GoalFormProps): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const { field, submit } = useAppForm(schema, {
    minute: String(goal.minute ?? ""),
    scorerName: goal.scorerName ?? "",
  });
  const lineup = lineupOf(records, event);
  const unlikeliness = ({ id }: Player): number => {
    const spot = spotOf(lineup, id);
    if (typeof spot === "number") return -spot;
    return spot === "bench" ? 1 : 2 + Number(isUnavailable(records, event, id));
  };
  const scorers =
    goal.side === "us" ? squadOn(records, event.day).sort((a, b) => unlikeliness(a) - unlikeliness(b)) : [];

  const saveWith = (tapped?: Scorer): Promise<void> =>
    submit(async ({ minute, scorerName }) => {
      const scorer = tapped ?? (scorerName ? { scorerName } : { scorerId: goal.scorerId, ownGoal: goal.ownGoal });
      const fields = changedFields(goal, { ...NOBODY, ...scorer, minute });
      if (await save([setRecord(goal.teamId, "goal", goal.id, fields)])) onDone();
    })();
  const chosen = goal.ownGoal ? OWN_GOAL : goal.scorerId;
  const choose = (id: string): Promise<void> =>
    saveWith(id === chosen ? NOBODY : id === OWN_GOAL ? { ownGoal: true } : { scorerId: id });
  const remove = async (): Promise<void> => {
    if (await save([removeRecord(goal.teamId, "goal", goal.id)], { undoable: t("lineup.live.goalRemoved") })) onDone();
  };

  return (
    <>
      <Row align="flex-start">
        <Stack style={{ width: 104 }}>
          <TextField label={t("lineup.live.minute")} inputMode="numeric" {...field("minute")} />
        </Stack>
        <TextField
          grow
          label={t(goal.side === "us" ? "lineup.live.guest" : "lineup.live.scorer")}
          autoCapitalize="words"
          autoCorrect={false}
          {...field("scorerName")}
        />
      </Row>
      <ChipGroup
        hideLabel
        label={t("lineup.live.whoScored")}
        options={[
          ...scorers.map((player) => ({
            value: player.id,
            label: `${player.number ?? ""} ${fullName(player)}`.trim(),
          })),
          { value: OWN_GOAL, label: t("lineup.live.ownGoal") },
        ]}
        value={chosen}
        onChange={choose}
      />
      <Row>
        <IconButton
          icon="trash-outline"
          size={48}
          color="danger"
          label={t("lineup.live.removeGoal")}
          onPress={remove}
        />
        <Button grow label={t("common.save")} onPress={() => saveWith()} />
      </Row>
    </>
  );
}
