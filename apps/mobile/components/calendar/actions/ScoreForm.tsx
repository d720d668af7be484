import { removeRecord, setRecord } from "@coach/domain";
import { pinEvent } from "@coach/domain/calendar";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { MatchGraphicButton } from "@/components/studio/MatchGraphicButton";
import { Button } from "@/components/ui/Button";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { scoreState } from "@/hooks/calendar/useEventState";
import { useRecords, useTeam } from "@/hooks/useTeam";
import { eventName } from "@/services/calendar/eventTexts";
import { save } from "@/store/save";
import { type Goals, ScorePair } from "./ScorePair";
import type { ActionProps } from "./steps";

const pair = (us?: number, them?: number): Goals | undefined =>
  us === undefined || them === undefined ? undefined : [us, them];

/** Takes a match's score, and then offers its graphic. */
export function ScoreForm({ event, onDone }: ActionProps): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const records = useRecords();
  const result = records.result[event.id];
  const liveGoals = (side: "us" | "them"): number =>
    Object.values(records.goal).filter((goal) => goal.eventId === event.id && goal.side === side).length;
  const [score, setScore] = useState<Goals>(
    () => pair(result?.scoreFor, result?.scoreAgainst) ?? [liveGoals("us"), liveGoals("them")],
  );
  const [halfTime, setHalfTime] = useState(pair(result?.halfTimeFor, result?.halfTimeAgainst));
  const [penalties, setPenalties] = useState(pair(result?.penaltiesFor, result?.penaltiesAgainst));
  const [saved, setSaved] = useState(false);

  if (saved && result) {
    return (
      <>
        <Text variant="title" center>
          {scoreState(result).label}
        </Text>
        <MatchGraphicButton event={event} />
        <Button variant="neutral" label={t("common.done")} onPress={onDone} />
      </>
    );
  }

  const names: [string, string] = [team.shortName ?? team.name, eventName(event)];
  const isLevel = score[0] === score[1];
  const half: Goals | undefined = halfTime && [Math.min(halfTime[0], score[0]), Math.min(halfTime[1], score[1])];
  const shootOut = isLevel ? penalties : undefined;
  const lacksWinner = shootOut !== undefined && shootOut[0] === shootOut[1];
  const saveScore = async (): Promise<void> => {
    const fields = {
      scoreFor: score[0],
      scoreAgainst: score[1],
      halfTimeFor: half?.[0],
      halfTimeAgainst: half?.[1],
      penaltiesFor: shootOut?.[0],
      penaltiesAgainst: shootOut?.[1],
    };
    setSaved(await save([...pinEvent(records, event), setRecord(team.id, "result", event.id, fields)]));
  };
  const removeScore = async (): Promise<void> => {
    if (await save([removeRecord(team.id, "result", event.id)], { undoable: t("calendar.actions.deleted") })) onDone();
  };

  return (
    <>
      <ScorePair names={names} value={score} onChange={setScore} />
      <SwitchRow
        label={t("calendar.score.halfTime")}
        value={Boolean(half)}
        onChange={(on) => setHalfTime(on ? [0, 0] : undefined)}
      />
      {half && (
        <ScorePair
          names={names}
          stage={t("calendar.score.halfTime")}
          value={half}
          most={score}
          onChange={setHalfTime}
        />
      )}
      <SwitchRow
        label={t("calendar.score.penalties")}
        disabled={!isLevel}
        value={Boolean(shootOut)}
        onChange={(on) => setPenalties(on ? [0, 0] : undefined)}
      />
      {shootOut && (
        <ScorePair names={names} stage={t("calendar.score.penalties")} value={shootOut} onChange={setPenalties} />
      )}
      {lacksWinner && (
        <Text variant="small" color="secondary" center>
          {t("calendar.score.needsWinner")}
        </Text>
      )}
      {result && <Button variant="danger" label={t("calendar.score.remove")} onPress={removeScore} />}
      <Button size="large" label={t("calendar.score.save")} disabled={lacksWinner} onPress={saveScore} />
    </>
  );
}
