import { matchNews } from "@coach/domain/match";
import { type ReactElement, useMemo } from "react";
import { shallowEqual } from "react-redux";
import { Card } from "@/components/ui/Card";
import { useToday } from "@/hooks/useClock";
import { useCanEdit, useRecords, useTeam } from "@/hooks/useTeam";
import { notifier } from "@/services/notifier";
import { useAppSelector } from "@/store/hooks";
import { selectRemindedTeams } from "@/store/selectors";
import { BirthdayBanners } from "./BirthdayBanners";
import { LiveScoreRow } from "./live/LiveScoreRow";
import { MatchNewsCard } from "./MatchNewsCard";
import { ReminderOffer } from "./ReminderOffer";

export function StudioHomeCards(): ReactElement {
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const canEdit = useCanEdit();
  const reminded = useAppSelector(selectRemindedTeams, shallowEqual);
  const notified = useAppSelector((state) => notifier.firesWhenClosed && state.device.notifications === "granted");
  const { playing, finished, cancelled } = useMemo(() => matchNews(records, team, today), [records, team, today]);

  const bannerTeams = [...(notified ? [] : reminded), ...(team.demo ? [team] : [])];
  // The day's first match has its graphic on the card of the next event.
  const news = [...cancelled, ...playing.slice(1), ...(finished ? [finished] : [])];
  return (
    <>
      {bannerTeams.map((each) => (
        <BirthdayBanners key={each.id} team={each} />
      ))}
      <ReminderOffer />
      {canEdit && playing.length > 0 && (
        <Card list>
          {playing.map((event) => (
            <LiveScoreRow key={event.id} event={event} named />
          ))}
        </Card>
      )}
      {news.map((event) => (
        <MatchNewsCard key={event.id} event={event} />
      ))}
    </>
  );
}
