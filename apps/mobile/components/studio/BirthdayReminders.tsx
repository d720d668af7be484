import { addDays, addYears, type Day, type Team, type TeamRecords } from "@coach/domain";
import { birthdaysBetween } from "@coach/domain/calendar";
import { fullName } from "@coach/domain/squad";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useToday } from "@/hooks/useClock";
import { i18n } from "@/lib/i18n";
import { type Reminder, replaceReminders } from "@/services/reminders";
import { useAppSelector } from "@/store/hooks";
import { selectRecords, selectRemindedTeams } from "@/store/selectors";

function remindersFor(team: Team, player: TeamRecords["player"], today: Day, hour: number): Reminder[] {
  // From yesterday, since today is the team's, and this device may be hours behind it.
  return birthdaysBetween({ player }, { start: addDays(today, -1), end: addYears(today, 1) }).map((birthday) => ({
    id: `${team.id}:${birthday.player.id}:${birthday.day}`,
    // The hour is the coach's own, so it goes by this device's clock.
    date: new Date(`${birthday.day}T${String(hour).padStart(2, "0")}:00:00`),
    title: i18n.t("studio.birthday.today", { name: fullName(birthday.player), age: birthday.age }),
    body: i18n.t("studio.birthday.reminder", { team: team.name }),
    link: `/app/graphic/birthday?teamId=${encodeURIComponent(team.id)}&playerId=${encodeURIComponent(birthday.player.id)}`,
  }));
}

/** Keeps the device's pending birthday reminders in step with edits, sync and settings. */
export function BirthdayReminders(): null {
  const { language } = useTranslation().i18n;
  const today = useToday();
  const hour = useAppSelector((state) => state.settings.reminderHour);
  const permission = useAppSelector((state) => state.device.notifications);
  const teams = useAppSelector(selectRemindedTeams, shallowEqual);
  const squads = useAppSelector((state) => teams.map(({ id }) => selectRecords(state, id).player), shallowEqual);

  // The texts follow the language, and scheduling the permission
  useEffect(() => {
    const reminders = teams.flatMap((team, index) => remindersFor(team, squads[index] ?? {}, today, hour));
    void replaceReminders("birthday", reminders);
  }, [teams, squads, today, hour, language, permission]);
  return null;
}
