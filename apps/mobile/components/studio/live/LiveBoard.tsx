import type { RecordData } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import {
  addGoal,
  changeLiveMatch,
  doubledGoal,
  matchState,
  minuteAt,
  publishesScores,
  type Side,
} from "@coach/domain/match";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScorePair } from "@/components/calendar/actions/ScorePair";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { Stepper } from "@/components/ui/Stepper";
import { useSource } from "@/hooks/studio/useSource";
import { useTeam } from "@/hooks/useTeam";
import { newId } from "@/services/ids";
import { changeMatch } from "@/services/studio/changeMatch";
import { MatchGraphicButton } from "../MatchGraphicButton";
import { DoubledGoalCard } from "./DoubledGoalCard";
import { GoalButtons } from "./GoalButtons";
import { GoalForm } from "./GoalForm";
import { GoalList } from "./GoalList";
import { MatchControls } from "./MatchControls";
import { Scoreboard } from "./Scoreboard";
import { sidesOf } from "./sides";

/** New at each start: a stored one would travel to a second phone in a backup. */
const THIS_PHONE = newId();

export function LiveBoard({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const { team, records, instant } = useSource(useTeam());
  const [openGoalId, setOpenGoalId] = useState<string>();
  const state = matchState(records, event);
  const { whistle, goals, penalties } = state;
  const sides = sidesOf(team, records, event);
  const [home, away] = sides.homeFirst;
  const doubled = doubledGoal(goals);
  const openGoal = goals.find(({ id }) => id === openGoalId);
  const closeGoal = (): void => setOpenGoalId(undefined);

  const changeLive = (fields: RecordData<"liveMatch">): Promise<boolean> =>
    changeMatch(team.id, (current) => changeLiveMatch(current, event, fields));
  const score = async (side: Side): Promise<void> => {
    const entry = { id: newId(), side, enteredAt: Date.now(), enteredBy: THIS_PHONE };
    const saved = await changeMatch(team.id, (current) => addGoal(current, event, entry));
    if (saved && side === "us") setOpenGoalId(entry.id);
  };

  const footer = (
    <>
      {whistle === "penalties" && penalties && (
        <Card>
          <Eyebrow label={t("lineup.live.steps.penalties")} />
          <ScorePair
            names={[sides.names[home], sides.names[away]]}
            value={[penalties[home], penalties[away]]}
            onChange={(pair) => {
              const [penaltiesFor, penaltiesAgainst] = home === "us" ? pair : [...pair].reverse();
              void changeLive({ penaltiesFor, penaltiesAgainst });
            }}
          />
        </Card>
      )}
      {whistle !== "penalties" && whistle !== "fullTime" && <GoalButtons sides={sides} onGoal={score} />}
      <MatchControls event={event} state={state} />
    </>
  );

  return (
    <Screen title={t("lineup.live.title")} subtitle={event.competition} footer={footer}>
      <Scoreboard state={state} sides={sides} minute={minuteAt(records, event, instant)} />
      {doubled && whistle !== "fullTime" && <DoubledGoalCard doubled={doubled} sides={sides} />}
      <MatchGraphicButton event={event} editable variant={whistle === "fullTime" ? "primary" : "soft"} />
      {!publishesScores(team) && <Banner icon="shield-checkmark-outline" text={t("lineup.live.youngTeam")} />}
      {!whistle && (
        <Card>
          <Stepper
            label={t("lineup.live.halfLength")}
            min={5}
            max={60}
            step={5}
            value={state.halfMinutes}
            describe={(count) => t("common.minutes", { count })}
            onChange={(halfMinutes) => changeLive({ halfMinutes })}
          />
        </Card>
      )}
      <GoalList goals={goals} sides={sides} onPress={({ id }) => setOpenGoalId(id)} />
      {openGoal && (
        <Sheet open title={t("lineup.live.whoScored")} onClose={closeGoal}>
          <GoalForm key={openGoal.id} goal={openGoal} event={event} onDone={closeGoal} />
        </Sheet>
      )}
    </Screen>
  );
}
