import { addDays } from "@coach/domain";
import { fixturesBetween, publishesScores } from "@coach/domain/match";
import { type ReactElement, useMemo } from "react";
import { shallowEqual } from "react-redux";
import { Card } from "@/components/ui/Card";
import { useToday } from "@/hooks/useClock";
import { useCanEdit, useRecords, useTeam } from "@/hooks/useTeam";
import { notifier } from "@/services/notifier";
import { useAppSelector } from "@/store/hooks";
import { selectRemindedTeams } from "@/store/selectors";
import { BirthdayBanners } from "./BirthdayBanners";
import { LastMatchCard } from "./LastMatchCard";
import { LiveScoreRow } from "./live/LiveScoreRow";
import { ReminderOffer } from "./ReminderOffer";

const RESULT_IS_NEWS_DAYS = 2;

export function StudioHomeCards(): ReactElement {
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const canEdit = useCanEdit();
  const reminded = useAppSelector(selectRemindedTeams, shallowEqual);
  const notified = useAppSelector((state) => notifier.firesWhenClosed && state.device.notifications === "granted");
  const matches = useMemo(
    () =>
      fixturesBetween(records, { start: addDays(today, -RESULT_IS_NEWS_DAYS), end: today }).filter(
        ({ type, status }) => type === "match" && status !== "cancelled",
      ),
    [records, today],
  );

  const bannerTeams = [...(notified ? [] : reminded), ...(team.demo ? [team] : [])];
  // Today's match has its graphic on the card of the next event.
  const finished = matches
    .filter(({ id, day }) => day < today && (records.result[id] || !publishesScores(team)))
    .at(-1);
  const live = matches.find(({ id, day }) => day === today && !records.result[id]);
  return (
    <>
      {bannerTeams.map((each) => (
        <BirthdayBanners key={each.id} team={each} />
      ))}
      <ReminderOffer />
      {canEdit && live && (
        <Card list>
          <LiveScoreRow event={live} />
        </Card>
      )}
      {finished && <LastMatchCard event={finished} />}
    </>
  );
}
