import type { CalendarEvent } from "@coach/domain/calendar";
import {
  addGoal,
  doubledGoal,
  goalsToName,
  matchState,
  publishesScores,
  recount,
  type Side,
  takeKick,
} from "@coach/domain/match";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { useSource } from "@/hooks/studio/useSource";
import { useTeam } from "@/hooks/useTeam";
import { newId } from "@/services/ids";
import { changeMatch } from "@/services/studio/changeMatch";
import { MatchGraphicButton } from "../MatchGraphicButton";
import { ClockSettings } from "./ClockSettings";
import { DoubledGoalCard } from "./DoubledGoalCard";
import { GoalButtons } from "./GoalButtons";
import { GoalList } from "./GoalList";
import { GoalSheet } from "./GoalSheet";
import { MatchControls } from "./MatchControls";
import { phaseText } from "./phase";
import { Scoreboard } from "./Scoreboard";
import { sidesOf } from "./sides";

/** New at each start: a stored one would travel to a second phone in a backup. */
const THIS_PHONE = newId();

export function LiveBoard({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const { team, records, instant } = useSource(useTeam());
  const [openGoalId, setOpenGoalId] = useState<string>();
  const [settingClock, setSettingClock] = useState(false);
  const state = matchState(records, event);
  const { whistle, goals, score } = state;
  const over = whistle === "fullTime";
  const sides = sidesOf(team, records, event);
  const doubled = doubledGoal(goals);
  const uncounted = !doubled && recount(records, event).length > 0;
  const unnamed = goalsToName(records, event);
  const openGoal = goals.find(({ id }) => id === openGoalId);

  const enterGoal = async (side: Side): Promise<void> => {
    const entry = { id: newId(), side, enteredAt: Date.now(), enteredBy: THIS_PHONE };
    const saved = await changeMatch(team.id, (current) => addGoal(current, event, entry));
    if (saved && side === "us") setOpenGoalId(entry.id);
  };
  const kick = (scored: boolean) => (side: Side) =>
    changeMatch(team.id, (current) => takeKick(current, event, { side, scored }));

  const post = <MatchGraphicButton event={event} editable variant={over ? "primary" : "soft"} />;
  const footer = (
    <>
      {over ? (
        post
      ) : whistle === "penalties" ? (
        <GoalButtons sides={sides} onGoal={kick(true)} onMiss={kick(false)} />
      ) : (
        <GoalButtons sides={sides} onGoal={enterGoal} />
      )}
      <MatchControls event={event} />
    </>
  );
  const clock = whistle && !over && whistle !== "penalties" && (
    <IconButton icon="stopwatch-outline" label={t("lineup.live.setClock")} onPress={() => setSettingClock(true)} />
  );

  return (
    <Screen title={t("lineup.live.title")} subtitle={event.competition} actions={clock} footer={footer}>
      <Scoreboard state={state} sides={sides} phase={phaseText(records, event, instant)} />
      <SyncNotice />
      {doubled && <DoubledGoalCard doubled={doubled} sides={sides} />}
      {uncounted && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          text={t("lineup.live.uncounted")}
          action={{
            label: t("lineup.live.recount"),
            onPress: () => changeMatch(team.id, (current) => recount(current, event)),
          }}
        />
      )}
      {!over && (!whistle || publishesScores(team)) && post}
      {!publishesScores(team) && <Banner icon="shield-checkmark-outline" text={t("lineup.live.youngTeam")} />}
      {!whistle && (
        <Card>
          <ClockSettings event={event} />
        </Card>
      )}
      {unnamed > 0 && (
        <Banner
          icon="football-outline"
          text={t("lineup.live.unnamed", { count: unnamed })}
          action={{ label: t("lineup.live.addScorer"), onPress: () => enterGoal("us") }}
        />
      )}
      <GoalList
        goals={goals}
        sides={sides}
        complete={goals.length === score.us + score.them}
        onPress={({ id }) => setOpenGoalId(id)}
      />
      {openGoal && (
        <GoalSheet key={openGoal.id} goal={openGoal} event={event} onClose={() => setOpenGoalId(undefined)} />
      )}
      <Sheet title={t("lineup.live.setClock")} open={settingClock} onClose={() => setSettingClock(false)}>
        <ClockSettings event={event} />
      </Sheet>
    </Screen>
  );
}
