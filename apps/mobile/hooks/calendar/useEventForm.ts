import { addYears, changedFields, type Day, type Edit, type EventType, weekdayOf } from "@coach/domain";
import {
  addMonths,
  type CalendarEvent,
  createEvent,
  createSeries,
  type EventDraft,
  type EventFacts,
  earlier,
  eventDraftSchema,
  eventsBetween,
  factsOfDraft,
  firstDayOn,
  isPlannable,
  isRepeating,
  later,
  meetTimeAfterMove,
  prefill,
  type SeriesRule,
  type SeriesScope,
  seriesOf,
  updateEvent,
  updateSeries,
  usualGround,
} from "@coach/domain/calendar";
import { currentSeason } from "@coach/domain/seasons";
import { useState } from "react";
import { type AppForm, useAppForm } from "@/hooks/useAppForm";
import { useToday } from "@/hooks/useClock";
import { useRecords, useTeam } from "@/hooks/useTeam";
import { i18n } from "@/lib/i18n";
import { dayToShow } from "@/services/calendar/shownDay";
import { newId } from "@/services/ids";
import { save } from "@/store/save";

export type EventForm = AppForm<EventDraft, EventDraft> & {
  /** The events of the last two years and the next, for suggestions. */
  history: CalendarEvent[];
  saveThen(next: () => void): () => Promise<void>;
};

interface EventFormStart {
  event?: CalendarEvent;
  scope?: SeriesScope;
  type: EventType;
  day: Day;
}

function draftOf(facts: EventFacts & Partial<SeriesRule>, seasonEnd: Day): EventDraft {
  return {
    type: facts.type,
    day: facts.day,
    time: facts.time ?? "",
    durationMin: facts.durationMin,
    title: facts.title ?? "",
    place: facts.place ?? "",
    meetTime: facts.meetTime ?? "",
    opponent: facts.opponent ?? "",
    homeAway: facts.homeAway ?? "home",
    competition: facts.competition ?? "",
    everyWeeks: facts.everyWeeks ?? 0,
    weekdays: facts.weekdays ?? [weekdayOf(facts.day)],
    until: facts.until ?? (seasonEnd > facts.day ? seasonEnd : addMonths(facts.day, 6)),
  };
}

function ruleOf({ weekdays, everyWeeks, until, day }: EventDraft): SeriesRule {
  return { weekdays: [...weekdays].sort(), everyWeeks: everyWeeks || 1, until: until ?? day };
}

export function useEventForm({ event, scope, type, day }: EventFormStart): EventForm {
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const [history] = useState(() =>
    eventsBetween(records, { start: addYears(earlier(day, today), -2), end: addYears(later(day, today), 1) }),
  );
  const seasonEnd = currentSeason(records).end;
  const [before] = useState(() =>
    draftOf((event && scope && seriesOf(records, event)) || event || prefill(history, type, day), seasonEnd),
  );
  const form = useAppForm(eventDraftSchema, before);
  const { values } = form;
  const [setByHand] = useState(() => new Set<string>());

  const consequences = (name: string, next: EventDraft): Partial<EventDraft> => {
    if (name === "time") return { meetTime: meetTimeAfterMove(values, next.time) ?? "" };
    if (event) return {};
    const known = isPlannable(next.day) ? next.day : day;
    if (name === "type") {
      const { time, durationMin, title, place, meetTime, competition } = draftOf(
        prefill(history, next.type, known),
        day,
      );
      return { time, durationMin, title, place, meetTime, competition };
    }
    if (name === "day") return { weekdays: [weekdayOf(known)] };
    return name === "opponent" || name === "homeAway" ? { place: usualGround(history, next) ?? "" } : {};
  };

  const editsFor = (draft: EventDraft): Edit[] => {
    const facts = factsOfDraft(draft);
    if (!event) {
      return isRepeating(draft)
        ? createSeries(team.id, newId(), facts, ruleOf(draft))
        : createEvent(team.id, newId(), facts);
    }
    const changes = changedFields(factsOfDraft(before), facts);
    if (scope) {
      return updateSeries(
        records,
        event,
        scope,
        { ...changes, ...changedFields(ruleOf(before), ruleOf(draft)) },
        today,
      );
    }
    // An imported match may not say where it is played, while the form shows a side.
    const side = facts.homeAway && !event.homeAway && setByHand.has("homeAway") && { homeAway: facts.homeAway };
    return updateEvent(records, event, { ...changes, ...side });
  };

  return {
    ...form,
    history,
    // Setting a field also sets those that follow from it, unless the coach has set them by hand.
    field: (name) => ({
      ...form.field(name),
      onChange(value) {
        setByHand.add(name);
        for (const [other, next] of Object.entries(consequences(name, { ...values, [name]: value }))) {
          if (!setByHand.has(other)) form.field(other as keyof EventDraft).onChange(next);
        }
        form.field(name).onChange(value);
      },
    }),
    saveThen: (next) =>
      form.submit(async (draft) => {
        if (!(await save(editsFor(draft), { undoable: scope && i18n.t("calendar.form.saved") }))) return;
        if (!scope) dayToShow.emit(isRepeating(draft) ? firstDayOn(draft.day, draft.weekdays) : draft.day);
        next();
      }),
  };
}
