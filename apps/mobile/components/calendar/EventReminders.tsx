import { isTimeZone, type Team, type TeamRecords } from "@coach/domain";
import { upcomingReminders } from "@coach/domain/calendar";
import { useEffect, useRef } from "react";
import { shallowEqual } from "react-redux";
import { type ReminderLeads, useReminderLeads } from "@/hooks/calendar/useReminderLeads";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import type { Format } from "@/lib/format";
import { eventFullName, eventTimes, joinFacts, meetingText } from "@/services/calendar/eventTexts";
import { type Reminder, replaceReminders } from "@/services/reminders";
import { useAppSelector } from "@/store/hooks";
import { selectRemindedTeams } from "@/store/selectors";

function remindersFor(team: Team, records: TeamRecords, leads: ReminderLeads, format: Format): Reminder[] {
  if (!isTimeZone(team.timeZone)) return [];
  const leadMinutes = { ...leads, tournament: leads.match, other: leads.match };
  return upcomingReminders(records, { timeZone: team.timeZone, now: Date.now(), leadMinutes }).map(({ event, at }) => ({
    id: `${team.id}:${event.id}`,
    date: new Date(at),
    title: joinFacts([eventFullName(event), team.shortName ?? team.name]),
    body: joinFacts([format.day(event.day), eventTimes(event, format), meetingText(event, format), event.place]),
    link: `/app/event/${encodeURIComponent(event.id)}?teamId=${encodeURIComponent(team.id)}`,
  }));
}

/** Keeps the device's pending reminders in step with edits, sync and settings. */
export function EventReminders(): null {
  const format = useFormat();
  const [leads] = useReminderLeads();
  const wanted =
    useAppSelector((state) => state.device.notifications === "granted") && leads.training + leads.match > 0;
  const today = useToday();
  const teams = useAppSelector(selectRemindedTeams, shallowEqual);
  const records = useAppSelector((state) => (wanted ? state.records : undefined));
  const scheduled = useRef<string>(undefined);

  useEffect(() => {
    const reminders = teams.flatMap((team) => {
      const own = records?.[team.id];
      return own ? remindersFor(team, own, leads, format) : [];
    });
    // Most writes, such as attendance, change no reminder. A new day tops up those that have fired.
    const signature = JSON.stringify([today, reminders]);
    if (signature !== scheduled.current) void replaceReminders("event", reminders);
    scheduled.current = signature;
  }, [teams, records, leads, format, today]);
  return null;
}
